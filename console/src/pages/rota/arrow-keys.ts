import type { KeyboardEvent } from 'react';

function buttonsIn(cells: (HTMLTableCellElement | undefined)[]): HTMLButtonElement[] {
  return cells.flatMap((cell) => Array.from(cell?.querySelectorAll('button') ?? []));
}

/** Moves the focus between a table's buttons: up and down its column, or to the next cell of its row. */
export function moveByArrowKey(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLButtonElement) || !key.startsWith('Arrow') || event.altKey || event.metaKey)
    return;
  const [cell, row, body] = [target.closest('td'), target.closest('tr'), target.closest('tbody')];
  if (!cell || !row || !body) return;

  const line =
    key === 'ArrowUp' || key === 'ArrowDown'
      ? buttonsIn(Array.from(body.rows, ({ cells }) => cells[cell.cellIndex]))
      : Array.from(row.cells).flatMap((other) => (other === cell ? target : buttonsIn([other]).slice(0, 1)));
  event.preventDefault();
  line[line.indexOf(target) + (key === 'ArrowUp' || key === 'ArrowLeft' ? -1 : 1)]?.focus();
}

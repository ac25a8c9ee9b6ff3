import { headerKey } from './names';
import type { Column, Mapping } from './types';

/** Gives every column of a file a name of its own, so that a mapping can point at any of them. */
export function labelHeaders(cells: readonly string[]): string[] {
  const seen = new Map<string, number>();
  return cells.map((cell, index) => {
    const label = cell.trim().replace(/\s+/g, ' ') || `Column ${index + 1}`;
    const count = (seen.get(headerKey(label)) ?? 0) + 1;
    seen.set(headerKey(label), count);
    return count === 1 ? label : `${label} (${count})`;
  });
}

/** Which of a row's cells are the headers of which columns. A header that appears twice is given twice. */
export function matchHeaders(cells: readonly string[], columns: readonly Column[]): Mapping {
  const labels = labelHeaders(cells);
  function headersFor(candidates: readonly string[], { parts = [], numbered }: Column): string[] {
    const keys = cells.map((cell) => (numbered ? headerKey(cell).replace(/\d{1,2}$/, '') : headerKey(cell)));
    const best = candidates.find((candidate) => keys.includes(headerKey(candidate)));
    const wanted = new Set<string | undefined>((best ? [best] : parts).map(headerKey));
    return labels.filter((_, index) => wanted.has(keys[index]));
  }
  const ownHeaders = (column: Column): string[] => headersFor([column.name, ...column.synonyms], column);
  // Beside "Surname", "Name" could be the first name or the whole one, so that is left for the office to say.
  const areCombined = columns.every((column) => !column.combined || ownHeaders(column).length === 0);
  return Object.fromEntries(
    columns.map((column) => [
      column.name,
      areCombined && column.combined ? headersFor(column.combined, column) : ownHeaders(column),
    ]),
  );
}

/** Ranks rows as the header: by how many columns they name and, among equals, by how many words they hold. */
export function headerScorer(columns: readonly Column[]): (cells: readonly string[]) => number {
  const columnOf = new Map(
    columns.flatMap(({ name, synonyms, parts = [] }) =>
      [name, ...synonyms, ...parts].map((header) => [headerKey(header), name] as const),
    ),
  );
  const combinedKeys = new Set(columns.flatMap(({ combined = [] }) => combined.map(headerKey)));
  return (cells) => {
    const words = cells.filter((cell) => /\p{L}/u.test(cell)).map(headerKey);
    const named = new Set(words.flatMap((word) => columnOf.get(word) ?? [])).size;
    // One known word proves nothing: it may be a title such as "Staff", or a role such as "supervisor".
    // "Name" can be the second but adds no point, since a sheet of clients or sites has one too.
    const isHeader = named > 1 || words.some((word) => combinedKeys.has(word));
    return (isHeader ? named : 0) + words.length / (words.length + 1);
  };
}

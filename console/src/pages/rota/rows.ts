import type { User } from '@shiftlark/core/account/types';
import type { RotaCard, Site } from '@shiftlark/core/rota/types';

export const GROUPINGS = ['person', 'site'] as const;
export const CONCERNS = ['all', 'unassigned', 'double_booked', 'unfetched'] as const;
export type Concern = (typeof CONCERNS)[number];

/** A line of the grid: a person, a site, or the shifts that have no one. */
export interface RotaRow {
  kind: 'person' | 'site' | 'unassigned';
  id: string;
  name: string;
  hasLeft?: boolean;
  cards: RotaCard[];
}

/** Whether a shift needs this kind of attention: at all or, in someone's own row, on their account. */
export function hasConcern(card: RotaCard, concern: Concern, personId?: string): boolean {
  // Someone who was taken off the shift has no card of their own, so the crew's cards speak for them.
  const counts = (id: string): boolean => !personId || id === personId || !card.assigneeIds.includes(id);
  switch (concern) {
    case 'all':
      return true;
    case 'unassigned':
      return card.assigneeIds.length === 0 && card.status !== 'cancelled';
    case 'double_booked':
      return card.doubleBookedIds.some(counts);
    case 'unfetched':
      return card.unfetchedIds.some(counts);
  }
}

export function personIdOf(row: RotaRow): string | undefined {
  return row.kind === 'person' ? row.id : undefined;
}

function fill(rows: RotaRow[], cards: RotaCard[], rowIdsOf: (card: RotaCard) => string[]): RotaRow[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const card of cards) for (const id of rowIdsOf(card)) byId.get(id)?.cards.push(card);
  return rows;
}

/** Unassigned shifts come first. A leaver is listed only in a week in which they have shifts. */
export function rowsByPerson(cards: RotaCard[], people: User[]): RotaRow[] {
  const unassigned: RotaRow = { kind: 'unassigned', id: 'unassigned', name: 'Unassigned', cards: [] };
  const rows = people.map(({ id, displayName, active }): RotaRow => ({
    kind: 'person',
    id,
    name: displayName,
    hasLeft: !active,
    cards: [],
  }));
  return fill([unassigned, ...rows], cards, ({ assigneeIds }) =>
    assigneeIds.length > 0 ? assigneeIds : [unassigned.id],
  ).filter((row) => row.cards.length > 0 || (row.kind === 'person' && !row.hasLeft));
}

export function rowsBySite(cards: RotaCard[], sites: Site[]): RotaRow[] {
  return fill(
    sites.map(({ id, name }) => ({ kind: 'site', id, name, cards: [] })),
    cards,
    ({ siteId }) => [siteId],
  );
}

export function narrowTo(rows: RotaRow[], concern: Concern): RotaRow[] {
  if (concern === 'all') return rows;
  return rows
    .map((row) => ({ ...row, cards: row.cards.filter((card) => hasConcern(card, concern, personIdOf(row))) }))
    .filter(({ cards }) => cards.length > 0);
}

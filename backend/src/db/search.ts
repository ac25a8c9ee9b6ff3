/** A LIKE pattern that finds the text anywhere, taking its `%` and `_` literally. */
export function containing(search: string): string {
  return `%${search.replace(/[\\%_]/g, '\\$&')}%`;
}

/** True if the columns, read as one text, fit a pattern from `containing`. "lukasz" finds Łukasz. */
export function fitsSearch(pattern: `$${number}`, ...columns: string[]): string {
  return `unaccent(concat_ws(' ', ${columns.join(', ')})) ilike (select unaccent(${pattern}))`;
}

const alphabet = new Intl.Collator('en-GB', { numeric: true });

/** As a reader expects, with Łukasz among the Ls, whatever the database's collation. */
export function inAlphabeticalOrder<Item>(items: readonly Item[], nameOf: (item: Item) => string): Item[] {
  return items.toSorted((a, b) => alphabet.compare(nameOf(a), nameOf(b)));
}

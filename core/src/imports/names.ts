/** The form in which names are compared: case, spaces, hyphens and the kind of apostrophe do not count. */
export function nameKey(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf},'‘’]/gu, '');
}

/** Headers also ignore other punctuation, so `first_name` and `Radius (m)` are understood. */
export function headerKey(text: string): string {
  return nameKey(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Finds records by any of their names. More than one result means that the name is ambiguous. */
export function nameIndex<Item>(): {
  add: (item: Item, names: string[]) => void;
  find: (name: string) => Item[];
} {
  const byKey = new Map<string, Item[]>();
  return {
    add(item, names) {
      for (const key of new Set(names.map(nameKey))) {
        const items = byKey.get(key);
        if (items) items.push(item);
        else if (key) byKey.set(key, [item]);
      }
    },
    find: (name) => byKey.get(nameKey(name)) ?? [],
  };
}

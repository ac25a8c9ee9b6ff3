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

/** "ST.MARYS" is "STMARYS" and "JOSÉ" is "JOSE". In an e-mail, a full stop makes another address. */
function looseKey(key: string): string {
  return key.includes('@') ? key : key.normalize('NFD').replace(/\p{M}|\.(?!\d)/gu, '');
}

/**
 * Finds records by any of their names, and failing that without accents and full stops. More than one result means
 * that the name is ambiguous.
 */
export function nameIndex<Item>(): {
  add: (item: Item, names: string[]) => void;
  find: (name: string) => Item[];
} {
  const byKey = new Map<string, Item[]>();
  const byLooseKey = new Map<string, Item[]>();
  function file(index: Map<string, Item[]>, key: string, item: Item): void {
    const items = index.get(key);
    if (items) items.push(item);
    else if (key) index.set(key, [item]);
  }
  return {
    add(item, names) {
      for (const key of new Set(names.map(nameKey))) {
        file(byKey, key, item);
        if (looseKey(key) !== key) file(byLooseKey, looseKey(key), item);
      }
    },
    find(name) {
      const key = nameKey(name);
      return byKey.get(key) ?? [byKey, byLooseKey].flatMap((index) => index.get(looseKey(key)) ?? []);
    },
  };
}

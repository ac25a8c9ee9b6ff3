/**
 * Hands items to `flush` in batches: the first at once, and those that arrive meanwhile only after that
 * flush has ended and `restMs` have passed. However fast they come, one flush runs at a time.
 */
export function coalesce<Item>(
  flush: (items: Item[]) => Promise<void>,
  restMs: number,
): (item: Item) => void {
  const waiting = new Set<Item>();
  let busy = false;

  function next(): void {
    busy = waiting.size > 0;
    if (!busy) return;
    const items = [...waiting];
    waiting.clear();
    void flush(items).finally(() => setTimeout(next, restMs));
  }

  return (item) => {
    waiting.add(item);
    if (!busy) next();
  };
}

const ITEMS_PER_STATEMENT = 500;

/** Splits bulk work so that no statement is large, and other requests are served between statements. */
export async function* inChunks<Item>(items: Iterable<Item> | AsyncIterable<Item>): AsyncGenerator<Item[]> {
  let chunk: Item[] = [];
  for await (const item of items) {
    if (chunk.push(item) < ITEMS_PER_STATEMENT) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}

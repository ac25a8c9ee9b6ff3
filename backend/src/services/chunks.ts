import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_STATEMENT = 500;
const TURN_MS = 4;

/** Splits bulk work so that no statement is large, and other requests are served between statements. */
export async function* inChunks<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  size = ITEMS_PER_STATEMENT,
): AsyncGenerator<Item[]> {
  let chunk: Item[] = [];
  for await (const item of items) {
    if (chunk.push(item) < size) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}

/** Goes through a long list without keeping other requests waiting for more than a few milliseconds. */
export async function* paced<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let turnEndsAt = performance.now() + TURN_MS;
  for (const item of items) {
    yield item;
    if (performance.now() < turnEndsAt) continue;
    await setImmediate();
    turnEndsAt = performance.now() + TURN_MS;
  }
}

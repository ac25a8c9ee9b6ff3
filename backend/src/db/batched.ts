import DataLoader from 'dataloader';
import type { Context } from '../context';

/** Small batches let PostgreSQL read the next on another connection while this process writes the last one's replies. */
export const LONG_REPLIES = { maxBatchSize: 16 };

/**
 * Lets the requests that arrive together share one round trip. `loadAll` gives one result for each key, in
 * order; an `Error` among them fails that caller alone. Nothing is remembered between batches.
 */
export function batched<Key, Result>(
  loadAll: (ctx: Context, keys: readonly Key[]) => Promise<(Result | Error)[]>,
  { maxBatchSize } = { maxBatchSize: 200 },
): (ctx: Context, key: Key) => Promise<Result> {
  const loaders = new WeakMap<Context, DataLoader<Key, Result>>();
  return (ctx, key) => {
    let loader = loaders.get(ctx);
    if (!loader) {
      loader = new DataLoader((keys) => loadAll(ctx, keys), {
        cache: false,
        maxBatchSize,
        // Each request is its own I/O callback, so the default of one tick would batch nothing.
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
      });
      loaders.set(ctx, loader);
    }
    return loader.load(key);
  };
}

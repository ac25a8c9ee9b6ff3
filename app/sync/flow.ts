/** For a failure that costs nothing, because the next sync or launch does the same work again. */
export function ignore(): void {
  return undefined;
}

type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in the order given. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(ignore);
    return result;
  };
}

/** Every call is answered by a run that starts after it. Calls that arrive during a run share the next one. */
export function coalesced<Result>(job: () => Promise<Result>): () => Promise<Result> {
  const inTurn = createTurns();
  let next: Promise<Result> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return job();
    }));
}

/** Waits for the work to end either way, but no longer than `limitMs`. The work itself carries on. */
export function waitAtMost(limitMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, limitMs);
    void work.catch(ignore).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

const cleanUpsOf = new WeakMap<AbortSignal, (() => void)[]>();

/** Calls each function when the signal aborts. They share a listener, since a session has dozens. */
export function onAbort(signal: AbortSignal, ...cleanUps: (() => void)[]): void {
  const cleanUpAll = (): void => cleanUps.forEach((cleanUp) => cleanUp());
  if (signal.aborted) return cleanUpAll();

  const earlier = cleanUpsOf.get(signal);
  if (earlier) {
    earlier.push(...cleanUps);
  } else {
    cleanUpsOf.set(signal, cleanUps);
    signal.addEventListener('abort', cleanUpAll);
  }
}

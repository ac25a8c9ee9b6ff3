import type { Fix } from '@shiftlark/core/attendance/types';
import type { NotificationTarget, Unsubscribe } from '../../app/device';

export class Listeners<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get isEmpty(): boolean {
    return this.listeners.size === 0;
  }

  add(listen: (value: Value) => void): Unsubscribe {
    this.listeners.add(listen);
    return () => void this.listeners.delete(listen);
  }

  emit(value: Value): void {
    for (const listen of [...this.listeners]) listen(value);
  }
}

/** One run of the app, with everything that ends when the system kills it. */
export class AppProcess {
  alive = true;
  routeTask?: (fixes: Fix[]) => Promise<void>;
  catchUpTask?: () => Promise<void>;
  readonly watchers = new Listeners<Fix>();
  readonly taps = new Listeners<NotificationTarget>();
  readonly screen = new Listeners<boolean>();
  readonly network = new Listeners<boolean>();

  constructor(private readonly steps: Listeners<string>) {}

  /**
   * Ties calls to this run. A killed app gets no error to react to, so its calls change nothing and never
   * settle. It can be killed just before a call takes effect, or just before it hears the result.
   */
  calls<Part extends Record<keyof Part, (...args: never[]) => Promise<unknown>>>(
    partName: string,
    part: Part,
  ): Part {
    const methods = Object.entries<(...args: never[]) => Promise<unknown>>(part);
    const tied = methods.map(([name, call]) => [
      name,
      (...args: never[]) =>
        new Promise((resolve, reject) => {
          if (!this.survives(`before ${partName}.${name}`)) return;
          const after = `after ${partName}.${name}`;
          call(...args).then(
            (result) => this.survives(after) && resolve(result),
            (error: Error) => this.survives(after) && reject(error),
          );
        }),
    ]);
    return Object.fromEntries(tied) as Part;
  }

  private survives(step: string): boolean {
    if (this.alive) this.steps.emit(step);
    return this.alive;
  }
}

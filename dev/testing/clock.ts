import { toInstant, toMs } from '@shiftlark/core/time/zone';
import type { Instant, Moment } from '@shiftlark/core/time/types';
import { MINUTE_MS } from '@shiftlark/core/time/units';

/** The clock that is handed to a server, so that a story can happen at any time. It starts at the true time. */
export class StoryClock {
  private read: () => number = Date.now;

  readonly now = (): Date => new Date(this.read());

  /** Stops the clock at that moment. */
  set(moment: Moment): void {
    const ms = toMs(moment);
    this.read = () => ms;
  }

  /** Lets the clock run on from that moment. */
  runFrom(moment: Moment): void {
    const offsetMs = toMs(moment) - Date.now();
    this.read = () => Date.now() + offsetMs;
  }

  advance(ms: number): void {
    const { read } = this;
    this.read = () => read() + ms;
  }

  inMinutes(minutes: number): Instant {
    return toInstant(this.read() + minutes * MINUTE_MS);
  }
}

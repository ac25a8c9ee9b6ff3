/** A moment, in ISO 8601 with an offset. */
export type Instant = string;

/** A day on the workspace's calendar, as `yyyy-MM-dd`. */
export type LocalDate = string;

/** A time on the workspace's clock, as `HH:mm`. */
export type LocalTime = string;

/** A moment in any of its forms. A number is milliseconds since the epoch. */
export type Moment = Instant | Date | number;

/** From `startMs` up to, and not including, `endMs`. */
export interface Bounds {
  startMs: number;
  endMs: number;
}

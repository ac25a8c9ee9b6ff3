/** A moment, in ISO 8601 with an offset. */
export type Instant = string;

/** A day on the workspace's calendar, as `yyyy-MM-dd`. */
export type LocalDate = string;

/** A time on the workspace's clock, as `HH:mm`. */
export type LocalTime = string;

/** A timestamp as a number of milliseconds. */
export function epochMs(column: string): string {
  return `(date_part('epoch', ${column}) * 1000)::bigint`;
}

/** A timestamp as an `Instant`, for JSON that PostgreSQL builds. */
export function isoText(column: string): string {
  return `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

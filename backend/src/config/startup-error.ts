/** A failure that the operator can put right. Its message is the one line that a command prints. */
export class StartupError extends Error {}

/** A failure's own words, to quote in a `StartupError`. */
export function reasonOf(error: unknown): string {
  // Node tries each of a host's addresses, and gathers the failures under an empty message.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

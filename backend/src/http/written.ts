/** The outcome of a write that is safe to send twice, as a phone does when a reply is lost. */
export interface Written<Result> {
  result: Result;
  isNew: boolean;
}

/** The first time is a 201, and a repeat a 200. */
export function writtenReply<Result>({ result, isNew }: Written<Result>): { status: number; body: Result } {
  return { status: isNew ? 201 : 200, body: result };
}

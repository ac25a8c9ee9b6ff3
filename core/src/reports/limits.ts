/** The most that one proof-of-work report holds. A line is a task, or a person on a shift. */
export const PROOF_LIMITS = { shifts: 200, photos: 400, lines: 5000 } as const;

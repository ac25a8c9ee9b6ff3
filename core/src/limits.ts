const KB = 1024;
export const MB = 1024 * KB;

/** Sizes and counts that the phone, the console and the server all hold to. Text is counted after trimming. */
export const LIMITS = {
  jsonBytes: 256 * KB,
  routePointsPerBatch: 500,
  photoBytes: 15 * MB,
  photoPixels: 50_000_000,
  photoEdgePx: 2048,
  photoQuality: 0.8,
  photosPerShift: 20,
  photosPerIssue: 5,
  pdfBytes: 20 * MB,
  logoBytes: 5 * MB,
  importBytes: 10 * MB,
  importRows: 50_000,
  /** How many rows of titles and notes may stand above a table's header. */
  importTitleRows: 30,
  tasksPerShift: 100,
  assigneesPerShift: 100,
  signInCodeDigits: 6,
  signInCodeMinutes: 10,
  wrongTriesPerCode: 5,
  resendWaitSeconds: 30,
  sessionIdleDays: 30,
  /** How long a leaver's phone may still deliver their last clock events. */
  leaverGraceDays: 14,
  companyCode: { min: 4, max: 12 },
  name: { min: 1, max: 200 },
  address: { min: 1, max: 500 },
  payrollId: { min: 0, max: 64 },
  radiusM: { min: 10, max: 50_000 },
  notes: { min: 0, max: 4000 },
  reason: { min: 5, max: 500 },
  caption: { min: 0, max: 200 },
  issueDescription: { min: 10, max: 1000 },
  message: { min: 0, max: 2000 },
} as const;

/** The most that one proof-of-work report holds. A line is a task, or a person on a shift. */
export const PROOF_LIMITS = { shifts: 200, photos: 400, lines: 5000 } as const;

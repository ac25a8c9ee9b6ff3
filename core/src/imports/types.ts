export const IMPORT_KINDS = ['people', 'sites', 'shifts'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** Day first, as in 31/01/2027, or month first, as in 01/31/2027. */
export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface Column<Name extends string = string> {
  /** The header in the template. */
  name: Name;
  required: boolean;
  /** Other headers that mean the same, the likeliest first. */
  synonyms: readonly string[];
  /** Headers that each hold a piece of the value. Only a column that has these can be joined from several. */
  parts?: readonly string[];
  /** Headers that hold this value together with others. One is used only if none of those has a header of its own. */
  combined?: readonly string[];
  /** "Worker", "Worker 2" and "Worker 3" are all read, and joined. It needs `parts`, if only an empty list. */
  numbered?: boolean;
}

/** For each of our columns, the headers of the file that fill it. */
export type Mapping = Record<string, string[]>;

/** How a file was understood. */
export interface TableLayout {
  /** A workbook's sheets, and the one that was read. A CSV file has none. */
  sheets: string[];
  sheet: string | null;
  headerRow: number;
  headers: string[];
  /** The first row under the headers. */
  sample: string[];
  mapping: Mapping;
}

export const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export interface PreviewRow {
  row: number;
  outcome: ImportOutcome;
  /** The values as they will be stored, in the template's order. */
  cells: string[];
}

export interface ImportResult extends Record<ImportOutcome, number> {
  /** The first rows of each outcome. Only a dry run has them. */
  preview?: PreviewRow[];
}

import type { Page } from '../http';
import type { Instant, LocalDate } from '../time/types';

export const PAY_KINDS = ['payslip', 'summary', 'receipt'] as const;
export type PayKind = (typeof PAY_KINDS)[number];

/** A decimal string, such as "1234.50". Money is never held in a number. */
export type Amount = string;

export interface PayPeriod {
  periodStart: LocalDate;
  periodEnd: LocalDate;
}

export interface PayFigures {
  /** With exactly as many decimals as the currency has, like `net`. */
  gross: Amount;
  net: Amount;
  /** An ISO 4217 code. */
  currency: string;
}

export interface PayDocument extends PayPeriod, PayFigures {
  id: string;
  userId: string;
  kind: PayKind;
  fileKey: string;
  issuedAt: Instant;
}

export interface Payee {
  userId: string;
  displayName: string;
  payrollId: string | null;
}

export interface IssuedDocument extends PayDocument, Payee {}

/** The reply of `GET /employer/pay-documents`. `periods` are the latest that have any document, whatever the filters. */
export interface IssuedPage extends Page<IssuedDocument> {
  periods: PayPeriod[];
}

/** A row of the sheet of amounts, with the one person and the one file that it belongs to. */
export interface BatchLine extends Payee, PayFigures {
  row: number;
  fileName: string;
  /** `repeat`: this very document is already issued. `second`: the person has another of its kind and period. */
  standing: 'first' | 'second' | 'repeat';
}

/** A file or a row that is left out, because matching it would take a guess. */
export interface Unmatched {
  /** The file's name, or "Row 7". */
  subject: string;
  message: string;
}

/** The reply of `POST /employer/pay-documents/batch`. */
export interface BatchResult {
  lines: BatchLine[];
  unmatched: Unmatched[];
  /** How many documents this request issued: none in a dry run, and no repeats. */
  issued: number;
}

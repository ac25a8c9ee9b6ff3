import type { Payee } from '../pay/types';
import type { Instant, LocalDate } from '../time/types';

export interface DeletionRequest {
  id: string;
  userId: string;
  createdAt: Instant;
  status: 'pending' | 'done';
}

/** A deletion request as the employer sees it. */
export interface DeletionCase extends DeletionRequest, Payee {
  completedAt: Instant | null;
  /** What has to be settled before the person can be erased. */
  waitsFor: { weeks: LocalDate[]; undecided: number };
}

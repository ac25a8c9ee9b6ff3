import type { Site } from '../rota/types';
import type { Instant } from '../time/types';
import type { User, Workspace } from './types';

/** A user as the employer sees them. */
export interface Person extends User {
  invitedAt: Instant | null;
  /** When a phone of theirs last reached the server, to about a minute. */
  lastSyncedAt: Instant | null;
  signedInPhones: number;
  deactivatedAt: Instant | null;
}

export interface EmployerSite extends Site {
  /** The tasks that a new shift here starts with. */
  taskTitles: string[];
}

export interface WorkspaceSettings extends Workspace {
  /** A week's minutes past this are overtime. With null, none are. */
  overtimeThresholdMinutes: number | null;
  adpCompanyCode: string | null;
}

export interface ApiKey {
  id: string;
  name: string;
  /** The key's first characters, to tell it from the others. */
  prefix: string;
  createdByName: string;
  createdAt: Instant;
  lastUsedAt: Instant | null;
  revokedAt: Instant | null;
}

/** The only time that the key itself is shown. */
export interface NewApiKey extends ApiKey {
  token: string;
}

export const ROLES = ['operative', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];
export const ROLE_NAMES: Record<Role, string> = { operative: 'Operative', supervisor: 'Supervisor' };

export const LANGUAGES = ['en', 'pl', 'pt', 'ro', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** For `Intl`, to which plain "pt" means Brazil's numbers and plurals. */
export const LANGUAGE_TAGS: Record<Language, string> = {
  en: 'en',
  pl: 'pl',
  pt: 'pt-PT',
  ro: 'ro',
  es: 'es',
};

export interface Branding {
  name: string;
  logoUrl: string | null;
  primaryColor: string;
}

export interface Workspace extends Branding {
  id: string;
  code: string;
  timezone: string;
  /** The zone's offset from UTC now, for a phone whose engine does not know `timezone`. */
  utcOffsetMinutes: number;
  geofenceDefaultM: number;
}

export interface User {
  id: string;
  workspaceId: string;
  email: string;
  firstName: string;
  lastName: string;
  displayName: string;
  role: Role;
  supervisorId: string | null;
  isAdmin: boolean;
  payrollId: string | null;
  language: Language;
  pushEnabled: boolean;
  active: boolean;
}

/** The reply of `GET /me`. */
export interface Account {
  user: User;
  workspace: Workspace;
}

/** The reply of `POST /auth/lookup`. `challengeId` is null until an e-mail is given. */
export interface SignInChallenge {
  workspace: Branding & { id: string };
  challengeId: string | null;
}

/** The reply of `POST /auth/verify`. */
export interface SignedIn extends Account {
  token: string;
}

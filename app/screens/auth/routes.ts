import type { Branding } from '@shiftlark/core/account/types';

export interface Identity {
  companyCode?: string;
  email?: string;
}

export type AuthRoutes = {
  /** With parameters it is the second step, which asks for whichever of the two is still missing. */
  SignIn: { known: Identity; company?: Branding } | undefined;
  CodeEntry: { identity: Identity; company: Branding; challengeId: string };
};

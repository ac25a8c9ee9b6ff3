import { randomUUID } from 'node:crypto';
import { brandingOf } from '@shiftlark/core/account/branding';
import type { Lookup, EnteredCode } from '@shiftlark/core/account/schemas';
import type { SignedIn, SignInChallenge } from '@shiftlark/core/account/types';
import { LIMITS } from '@shiftlark/core/limits';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { ApiError } from '../../backend/src/http/errors';
import { newSignInCode } from '../../backend/src/services/account/tokens';
import type { Records } from './records';

/** No mail is sent: a test reads the code from `records.codes`. */
export function lookUp(records: Records, { companyCode, email }: Lookup): SignInChallenge {
  const { id, code: ownCode } = records.workspace;
  const workspace = { id, ...brandingOf(records.workspace) };
  if (companyCode && companyCode !== ownCode)
    throw new ApiError(404, 'unknown_company_code', 'Unknown company code');
  if (!email) return { workspace, challengeId: null };

  const user = records.users.find((person) => person.email === email);
  if (!user) throw new ApiError(404, 'no_account', 'No account for this email');
  const sentAtMs = records.now().getTime();
  const earlier = records.codes.get(user.id);
  if (earlier && sentAtMs - earlier.sentAtMs < LIMITS.resendWaitSeconds * SECOND_MS) {
    throw new ApiError(429, 'resend_too_soon', 'Wait before asking for another code.');
  }

  const challengeId = randomUUID();
  const code = newSignInCode();
  records.codes.set(user.id, { challengeId, code, sentAtMs, wrongTries: 0 });
  return { workspace, challengeId };
}

export function verify(records: Records, { challengeId, code }: EnteredCode): SignedIn {
  const user = records.users.find(({ id }) => records.codes.get(id)?.challengeId === challengeId);
  const sent = user && records.codes.get(user.id);
  const oldestMs = records.now().getTime() - LIMITS.signInCodeMinutes * MINUTE_MS;
  if (!user || !sent || sent.sentAtMs <= oldestMs || sent.wrongTries >= LIMITS.wrongTriesPerCode) {
    throw new ApiError(400, 'code_expired', 'Code expired');
  }
  if (sent.code !== code) {
    sent.wrongTries += 1;
    throw new ApiError(400, 'wrong_code', 'That code is not right.');
  }
  records.codes.delete(user.id);
  return { token: records.openSession(user), user, workspace: records.workspace };
}

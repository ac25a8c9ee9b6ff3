import { randomInt, randomUUID } from 'node:crypto';
import type { Lookup, Verification } from '@shiftlark/core/account/schemas';
import type { SignedIn, SignInChallenge } from '@shiftlark/core/account/types';
import { LIMITS } from '@shiftlark/core/limits';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { ApiError } from '../../backend/src/http/errors';
import type { Records } from './records';

const WRONG_TRIES_PER_CODE = 5;

/** No mail is sent: a test reads the code from `records.codes`. */
export function lookUp(records: Records, { companyCode, email }: Lookup): SignInChallenge {
  const { id, code: ownCode, name, logoUrl, primaryColor } = records.workspace;
  const workspace = { id, name, logoUrl, primaryColor };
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
  const code = String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0');
  records.codes.set(user.id, { challengeId, code, sentAtMs, wrongTries: 0 });
  return { workspace, challengeId };
}

export function verify(records: Records, { challengeId, code }: Verification): SignedIn {
  const user = records.users.find(({ id }) => records.codes.get(id)?.challengeId === challengeId);
  const sent = user && records.codes.get(user.id);
  const oldestMs = records.now().getTime() - LIMITS.signInCodeMinutes * MINUTE_MS;
  if (!user || !sent || sent.sentAtMs <= oldestMs || sent.wrongTries >= WRONG_TRIES_PER_CODE) {
    throw new ApiError(400, 'code_expired', 'Code expired');
  }
  if (sent.code !== code) {
    sent.wrongTries += 1;
    throw new ApiError(400, 'wrong_code', 'That code is not right.');
  }
  records.codes.delete(user.id);
  return { token: records.openSession(user), user, workspace: records.workspace };
}

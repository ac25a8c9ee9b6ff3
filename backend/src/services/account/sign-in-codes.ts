import { randomUUID } from 'node:crypto';
import { LIMITS } from '@shiftlark/core/limits';
import type { Instant } from '@shiftlark/core/time/types';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import type { Context } from '../../context';
import { ApiError, unavailable } from '../../http/errors';
import { signInCodeMail } from '../../mail/account-mails';
import type { Recipient } from '../../mail/compose';
import { allowance, tooMany } from './allowances';
import { hashOf, newSignInCode } from './tokens';

const hashOfCode = (challengeId: string, code: string): string => hashOf(`${challengeId} ${code}`);

/** Takes the person's turn to be sent a code, so that no connection is held while the mail server is slow. */
function reserveSending(ctx: Context, userId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    // The update changes nothing, but locks the row.
    const { lastSentAt } = await tx.db.one<{ lastSentAt: Instant | null }>(
      `insert into sign_in_codes (user_id) values ($1) on conflict (user_id) do update set user_id = $1
       returning greatest(sent_at, sending_since) as "lastSentAt"`,
      [userId],
    );
    const waitMs = lastSentAt
      ? Date.parse(lastSentAt) + LIMITS.resendWaitSeconds * SECOND_MS - tx.now().getTime()
      : 0;
    if (waitMs > 0)
      throw tooMany('resend_too_soon', 'A code was sent a moment ago. Wait before asking again.', waitMs);
    await allowance(tx, 'codes', userId).spend();
    await tx.db.run('update sign_in_codes set sending_since = $2 where user_id = $1', [userId, tx.now()]);
  });
}

function releaseSending(ctx: Context, userId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await tx.db.run('update sign_in_codes set sending_since = null where user_id = $1', [userId]);
    await allowance(tx, 'codes', userId).refund();
  });
}

/** Mails a new code within the request, so that it is never stored in clear. Gives the challenge's id. */
export async function sendCode(ctx: Context, person: Recipient, company: string): Promise<string> {
  const challengeId = randomUUID();
  const code = newSignInCode();

  await reserveSending(ctx, person.id);
  try {
    await ctx.mailer.send(signInCodeMail(person, company, code));
  } catch (cause) {
    await releaseSending(ctx, person.id);
    throw unavailable(
      'mail_unavailable',
      'The e-mail with your code could not be sent. Try again shortly.',
      cause,
    );
  }
  await ctx.db.run(
    `update sign_in_codes
     set challenge_hash = $2, code_hash = $3, sent_at = $4, wrong_tries = 0, sending_since = null
     where user_id = $1 and exists (select from users where id = $1 and email = $5)`,
    [person.id, hashOf(challengeId), hashOfCode(challengeId, code), ctx.now(), person.email],
  );
  return challengeId;
}

export async function cancelCode(ctx: Context, userId: string): Promise<void> {
  await ctx.db.run('delete from sign_in_codes where user_id = $1', [userId]);
}

/** Uses up the code and runs `admit` in one transaction. If `admit` fails, the code still works. */
export async function redeemCode<Result>(
  ctx: Context,
  challengeId: string,
  code: string,
  admit: (tx: Context, userId: string) => Promise<Result>,
): Promise<Result> {
  const outcome = await ctx.transaction(async (tx) => {
    // The lock makes concurrent guesses take turns, so each one is counted before the next is judged.
    const sent = await tx.db.first<{ userId: string; isRight: boolean }>(
      `select user_id as "userId", code_hash = $2 as "isRight" from sign_in_codes
       where challenge_hash = $1 and sent_at > $3 and wrong_tries < $4 for update`,
      [
        hashOf(challengeId),
        hashOfCode(challengeId, code),
        new Date(tx.now().getTime() - LIMITS.signInCodeMinutes * MINUTE_MS),
        LIMITS.wrongTriesPerCode,
      ],
    );
    if (!sent) throw new ApiError(400, 'code_expired', 'Code expired');
    const wrongTries = allowance(tx, 'wrongTries', sent.userId);
    await wrongTries.check();

    if (sent.isRight) {
      await cancelCode(tx, sent.userId);
      return { admitted: await admit(tx, sent.userId) };
    }
    await tx.db.run('update sign_in_codes set wrong_tries = wrong_tries + 1 where user_id = $1', [
      sent.userId,
    ]);
    await wrongTries.spend();
    return undefined;
  });
  // Thrown out here, so that the count of wrong tries is committed.
  if (!outcome) throw new ApiError(400, 'wrong_code', 'That code is not right.');
  return outcome.admitted;
}

import { LIMITS } from '@shiftlark/core/limits';
import { DAY_MS } from '@shiftlark/core/time/units';
import type { Context } from '../../context';
import { cancelCode } from './sign-in-codes';
import { hashOf, newToken } from './tokens';

export type Client = 'phone' | 'console';

const IDLE_LIFE_MS = LIMITS.sessionIdleDays * DAY_MS;
const LEAVER_GRACE_MS = LIMITS.leaverGraceDays * DAY_MS;

/** A session lives if it was used after `usedSince`, and its owner had not left by `leftSince`. */
export function sessionCutoffs(ctx: Context): { usedSince: Date; leftSince: Date } {
  const now = ctx.now().getTime();
  return { usedSince: new Date(now - IDLE_LIFE_MS), leftSince: new Date(now - LEAVER_GRACE_MS) };
}

/** Gives the new session's token, of which only a hash is kept. */
export async function openSession(ctx: Context, userId: string, client: Client = 'phone'): Promise<string> {
  const token = newToken();
  await ctx.db.run(
    `with synced as (update users set last_synced_at = $4 where id = $2 and $3 = 'phone')
     insert into sessions (token_hash, user_id, client, last_used_at) values ($1, $2, $3, $4)`,
    [hashOf(token), userId, client, ctx.now()],
  );
  return token;
}

export async function endSession(ctx: Context, userId: string, token: string): Promise<void> {
  await ctx.db.run('delete from sessions where token_hash = $1', [hashOf(token)]);
  ctx.live.accessChanged([userId]);
}

export async function endSessions(ctx: Context, userId: string, exceptToken = ''): Promise<void> {
  await cancelCode(ctx, userId);
  await ctx.db.run('delete from sessions where user_id = $1 and token_hash <> $2', [
    userId,
    hashOf(exceptToken),
  ]);
  ctx.live.accessChanged([userId]);
}

/** Leaves a leaver's phones able to deliver their last shift, and nothing more. */
export async function retireSessions(ctx: Context, userId: string): Promise<void> {
  await ctx.db.run(`delete from sessions where user_id = $1 and client = 'console'`, [userId]);
  await ctx.db.run(
    `update sessions set left_at = $2, last_used_at = $2
     where user_id = $1 and left_at is null and last_used_at > $3`,
    [userId, ctx.now(), sessionCutoffs(ctx).usedSince],
  );
}

export async function removeDeadSessions(ctx: Context): Promise<void> {
  const { usedSince, leftSince } = sessionCutoffs(ctx);
  await ctx.db.run('delete from sessions where last_used_at <= $1 or left_at <= $2', [usedSince, leftSince]);
}

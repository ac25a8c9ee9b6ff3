import type { Instant } from '@shiftlark/core/time/types';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { prepared } from '../../db/database';
import type { Caller } from '../../http/route';
import { sessionCutoffs, type Client } from './sessions';
import { hashOf, isApiKey } from './tokens';
import { USER_COLUMNS } from './users';

export interface Identity {
  user: Caller;
  via: Client | 'api_key';
}

export interface Authenticator {
  /** Asks PostgreSQL every time, so a sign-out on any process holds at once. */
  identify(token: string): Promise<Identity | undefined>;
  stop(): Promise<void>;
}

interface IdentityRow extends Caller {
  via: Identity['via'];
  tokenHash: string;
  lastUsedAt: Instant | null;
}

const USE_PRECISION_MS = MINUTE_MS;
const USE_WRITE_INTERVAL_MS = SECOND_MS;
/** A session this long unused may be about to end, so its use is written before the reply. */
const LONG_UNUSED_MS = 7 * DAY_MS;

// The sub-select hides the batch's size, for which PostgreSQL would plan anew each time. The limits keep it
// to one look-up a token, where it would rather join whole tables of a few thousand rows.
const FIND_SESSIONS = prepared(`
  select ${USER_COLUMNS}, w.timezone, s.left_at as "deactivatedAt",
    s.client as via, s.token_hash as "tokenHash", s.last_used_at as "lastUsedAt"
  from unnest((select $1::text[])) sought,
    lateral (select * from sessions where token_hash = sought limit 1) s,
    lateral (select * from users where id = s.user_id limit 1) u,
    lateral (select * from workspaces where id = u.workspace_id limit 1) w
  where s.last_used_at > $2 and coalesce(s.left_at > $3, u.active)
    and (s.client = 'phone' or u.is_admin)`);

const FIND_API_KEY = prepared(`
  select ${USER_COLUMNS}, w.timezone, null as "deactivatedAt",
    'api_key' as via, k.token_hash as "tokenHash", k.last_used_at as "lastUsedAt"
  from api_keys k join users u on u.id = k.created_by join workspaces w on w.id = u.workspace_id
  where k.token_hash = $1 and k.revoked_at is null and u.active and u.is_admin`);

// Locked rows are passed over, so that this never waits on, or deadlocks with, someone's real work.
const RECORD_USE = `
  with used_keys as (
    update api_keys set last_used_at = $2
    where id in (select id from api_keys where token_hash = any($1) for no key update skip locked)
  ), used_sessions as (
    update sessions set last_used_at = $2
    where token_hash = any(array(
      select token_hash from sessions where token_hash = any($1) for no key update skip locked))
    returning user_id, client
  )
  update users set last_synced_at = $2
  where id = any(array(
    select id from users where id = any(array(select user_id from used_sessions where client = 'phone'))
    for no key update skip locked))`;

const findSession = batched(async (ctx, tokenHashes: readonly string[]) => {
  const { usedSince, leftSince } = sessionCutoffs(ctx);
  const rows = await ctx.db.rows<IdentityRow>(FIND_SESSIONS, [tokenHashes, usedSince, leftSince]);
  const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
});

export function createAuthenticator(ctx: Context): Authenticator {
  const usedHashes = new Set<string>();

  async function recordUse(): Promise<void> {
    if (usedHashes.size === 0) return;
    const tokenHashes = [...usedHashes];
    usedHashes.clear();
    // Nothing is lost by a failure: the token's next request finds the old time and notes it again.
    await ctx.db
      .run(RECORD_USE, [tokenHashes, ctx.now()])
      .catch((err: unknown) => ctx.log.warn({ err }, 'session use not recorded'));
  }
  const timer = setInterval(() => void recordUse(), USE_WRITE_INTERVAL_MS);

  return {
    async identify(token) {
      const row = await (isApiKey(token)
        ? ctx.db.first<IdentityRow>(FIND_API_KEY, [hashOf(token)])
        : findSession(ctx, hashOf(token)));
      if (!row) return undefined;

      const { via, tokenHash, lastUsedAt, ...user } = row;
      const unusedMs = lastUsedAt ? Math.abs(ctx.now().getTime() - Date.parse(lastUsedAt)) : Infinity;
      if (unusedMs >= USE_PRECISION_MS) usedHashes.add(tokenHash);
      if (unusedMs >= LONG_UNUSED_MS) await recordUse();
      return { user, via };
    },
    stop() {
      clearInterval(timer);
      return recordUse();
    },
  };
}

import { HOUR_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';

const PER_HOUR = {
  codes: { points: 10, code: 'too_many_codes', message: 'Too many codes were sent. Try again later.' },
  wrongTries: { points: 10, code: 'too_many_attempts', message: 'Too many wrong codes. Try again later.' },
  networkFailures: {
    points: 300,
    code: 'too_many_attempts',
    message: 'Too many sign-ins have failed on this network. Try again later, or on another.',
  },
};

interface Allowance {
  /** Refuses with a 429 when nothing is left. */
  check(): Promise<void>;
  /** Uses one, and refuses with a 429 if that was one too many. */
  spend(): Promise<void>;
  refund(): Promise<void>;
}

export function tooMany(code: string, message: string, waitMs: number): ApiError {
  return new ApiError(429, code, message, { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / SECOND_MS)) });
}

function limiterOf(ctx: Context, kind: keyof typeof PER_HOUR): RateLimiterPostgres {
  return new RateLimiterPostgres({
    // Through the context, so that a count commits with the transaction that it guards.
    storeClient: {
      async query({ text, values }: { text: string; values: unknown[] }) {
        const rows = await ctx.db.rows(text, values);
        return { rows, rowCount: rows.length };
      },
    },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: kind,
    points: PER_HOUR[kind].points,
    duration: HOUR_MS / SECOND_MS,
  });
}

export function allowance(ctx: Context, kind: keyof typeof PER_HOUR, key: string): Allowance {
  const { points, code, message } = PER_HOUR[kind];
  const limiter = limiterOf(ctx, kind);
  return {
    async check() {
      const used = await limiter.get(key);
      if (used && used.consumedPoints >= points) throw tooMany(code, message, used.msBeforeNext);
    },
    async spend() {
      const used = await limiter.penalty(key);
      if (used.consumedPoints > points) throw tooMany(code, message, used.msBeforeNext);
    },
    async refund() {
      await limiter.reward(key);
    },
  };
}

/** The limiters share a table, and keep time by the machine's own clock. */
export async function removeLapsedAllowances(ctx: Context): Promise<void> {
  await ctx.db.run('delete from rate_limits where expire < $1', [Date.now()]);
}

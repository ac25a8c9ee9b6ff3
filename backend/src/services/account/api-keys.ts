import type { ApiKey, NewApiKey } from '@shiftlark/core/account/employer-types';
import type { PersonPatch } from '@shiftlark/core/account/schemas';
import type { User } from '@shiftlark/core/account/types';
import { instant, uuid } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import { object } from 'yup';
import type { Context } from '../../context';
import { forbidden, notFound } from '../../http/errors';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import { getPerson } from './people-list';
import { API_KEY_PREFIX, hashOf, newToken } from './tokens';

const SHOWN_CHARACTERS = 10;

const KEY_COLUMNS = `
  id, name, prefix, (select display_name from users u where u.id = created_by) as "createdByName",
  created_at as "createdAt", last_used_at as "lastUsedAt", revoked_at as "revokedAt"`;

const keyCursor = object({ createdAt: instant(), id: uuid() });

export async function listApiKeys(
  ctx: Context,
  workspaceId: string,
  query: PageQuery,
): Promise<Page<ApiKey>> {
  const after = readCursor(query.cursor, keyCursor);
  const keys = await ctx.db.rows<ApiKey>(
    `select ${KEY_COLUMNS} from api_keys
     where workspace_id = $1 and ($2::timestamptz is null or (created_at, id) < ($2, $3))
     order by created_at desc, id desc limit $4`,
    [workspaceId, after?.createdAt, after?.id, query.limit + 1],
  );
  return toPage(keys, query.limit, ({ createdAt, id }) => ({ createdAt, id }));
}

export async function createApiKey(ctx: Context, admin: User, name: string): Promise<NewApiKey> {
  const token = API_KEY_PREFIX + newToken();
  const key = await ctx.db.one<ApiKey>(
    `insert into api_keys (workspace_id, created_by, name, prefix, token_hash, created_at)
     values ($1, $2, $3, $4, $5, $6) returning ${KEY_COLUMNS}`,
    [admin.workspaceId, admin.id, name, token.slice(0, SHOWN_CHARACTERS), hashOf(token), ctx.now()],
  );
  return { ...key, token };
}

export async function revokeApiKey(ctx: Context, workspaceId: string, keyId: string): Promise<void> {
  const found = await ctx.db.run(
    'update api_keys set revoked_at = coalesce(revoked_at, $3) where workspace_id = $1 and id = $2',
    [workspaceId, keyId, ctx.now()],
  );
  if (!found) throw notFound('API key');
}

/** Whoever made a key has seen it, so it ends with their rights. */
export async function revokeKeysOf(ctx: Context, userId: string): Promise<void> {
  await ctx.db.run('update api_keys set revoked_at = $2 where created_by = $1 and revoked_at is null', [
    userId,
    ctx.now(),
  ]);
}

/** Whoever could make an administrator, or redirect one's codes, could sign in and make keys of their own. */
export async function checkKeyMayChange(
  ctx: Context,
  workspaceId: string,
  change: PersonPatch,
  userId?: string,
): Promise<void> {
  const before = userId ? await getPerson(ctx, workspaceId, userId) : undefined;
  const after = { ...before, ...change };
  const opensWayIn = !before?.isAdmin || after.email !== before.email || (after.active && !before.active);
  if (after.isAdmin && opensWayIn) {
    throw forbidden('An API key cannot make an administrator or change one’s e-mail. Use the console.');
  }
}

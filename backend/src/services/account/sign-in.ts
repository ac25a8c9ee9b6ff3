import { brandingOf } from '@shiftlark/core/account/branding';
import type { Lookup, EnteredCode } from '@shiftlark/core/account/schemas';
import type { SignedIn, SignInChallenge, User } from '@shiftlark/core/account/types';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../context';
import { ApiError, conflict, forbidden } from '../../http/errors';
import { allowance } from './allowances';
import { openSession, type Client } from './sessions';
import { redeemCode, sendCode } from './sign-in-codes';
import { USER_COLUMNS } from './users';
import { getAccount, getWorkspace } from './workspaces';

const GUESSES = ['unknown_company_code', 'no_account', 'wrong_code', 'code_expired'];

/** One IPv6 subscriber holds a whole /64, so its addresses count as one. */
function networkOf(address: string): string {
  // Some proxies add the sender's port.
  const bare = address.replace(/^([\d.]+):\d+$|^\[(.+)\]:\d+$/, '$1$2');
  return ipaddr.isValid(bare) ? ipaddr.process(bare).toByteArray().slice(0, 8).join('.') : 'unknown';
}

/** Only failures count against a network: a room full of new starters may share one address. */
async function countingFailures<Result>(
  ctx: Context,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const failures = allowance(ctx, 'networkFailures', networkOf(address));
  await failures.check();
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof ApiError && GUESSES.includes(error.code)) await failures.spend();
    throw error;
  }
}

async function findWorkspaceId(ctx: Context, companyCode?: string): Promise<string> {
  const workspace = await ctx.db.first<{ id: string }>('select id from workspaces where code = $1', [
    companyCode,
  ]);
  if (!workspace) throw new ApiError(404, 'unknown_company_code', 'Unknown company code');
  return workspace.id;
}

async function findUser(ctx: Context, email: string, companyCode?: string): Promise<User> {
  const [user, namesake] = await ctx.db.rows<User>(
    `select ${USER_COLUMNS} from users u
     where u.email = $1 and u.active and ($2::uuid is null or u.workspace_id = $2) limit 2`,
    [email, companyCode && (await findWorkspaceId(ctx, companyCode))],
  );
  if (!user) throw new ApiError(404, 'no_account', 'No account for this email');
  if (namesake)
    throw conflict(
      'company_code_needed',
      'This e-mail is used at more than one company. Enter your company code.',
    );
  return user;
}

async function publicFace(ctx: Context, workspaceId: string): Promise<SignInChallenge['workspace']> {
  return { id: workspaceId, ...brandingOf(await getWorkspace(ctx, workspaceId)) };
}

export function lookUp(
  ctx: Context,
  address: string,
  { companyCode, email, language }: Lookup,
): Promise<SignInChallenge> {
  return countingFailures(ctx, address, async () => {
    if (!email) {
      return { workspace: await publicFace(ctx, await findWorkspaceId(ctx, companyCode)), challengeId: null };
    }
    const user = await findUser(ctx, email, companyCode);
    const workspace = await publicFace(ctx, user.workspaceId);
    const challengeId = await sendCode(ctx, { ...user, language: language ?? user.language }, workspace.name);
    return { workspace, challengeId };
  });
}

export function signIn(
  ctx: Context,
  address: string,
  { challengeId, code }: EnteredCode,
  client: Client,
): Promise<SignedIn> {
  return countingFailures(ctx, address, () =>
    redeemCode(ctx, challengeId, code, async (tx, userId) => {
      const account = await getAccount(tx, userId);
      if (client === 'console' && !account.user.isAdmin) {
        throw forbidden('Only administrators can use the console. Sign in with the phone app.');
      }
      tx.live.changed({ adminsOf: account.workspace.id }, 'person', userId);
      return { ...account, token: await openSession(tx, userId, client) };
    }),
  );
}

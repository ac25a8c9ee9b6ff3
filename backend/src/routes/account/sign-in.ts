import { lookupSchema, verificationSchema } from '@shiftlark/core/account/schemas';
import { sessionCookie } from '../../http/console-cookie';
import { route, type Route } from '../../http/route';
import { endSession } from '../../services/account/sessions';
import { lookUp, signIn } from '../../services/account/sign-in';

export const signInRoutes: Route[] = [
  route({
    method: 'post',
    path: '/auth/lookup',
    caller: 'anyone',
    summary: 'Find a company and, given an e-mail, send a sign-in code',
    body: lookupSchema,
    handle: async (ctx, { body, address }) => ({ body: await lookUp(ctx, address(), body) }),
  }),
  route({
    method: 'post',
    path: '/auth/verify',
    caller: 'anyone',
    summary: 'Exchange a sign-in code for a session token',
    body: verificationSchema,
    handle: async (ctx, { body, address }) => ({ body: await signIn(ctx, address(), body, 'phone') }),
  }),
  route({
    method: 'post',
    path: '/auth/console',
    caller: 'anyone',
    summary: 'Exchange an administrator’s sign-in code for the console’s cookie',
    body: verificationSchema,
    async handle(ctx, { body, address }) {
      const { token, ...account } = await signIn(ctx, address(), body, 'console');
      return { body: account, headers: sessionCookie(ctx.settings, token) };
    },
  }),
  route({
    method: 'post',
    path: '/auth/sign-out',
    caller: 'worker_or_leaver',
    summary: 'End this session',
    async handle(ctx, { user, credential }) {
      if (credential) await endSession(ctx, user.id, credential.token);
      return { status: 204, headers: credential?.isCookie ? sessionCookie(ctx.settings, null) : undefined };
    },
  }),
];

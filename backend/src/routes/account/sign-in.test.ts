import type { SignedIn, SignInChallenge } from '@shiftlark/core/account/types';
import { CONSOLE_HEADERS, type ErrorBody } from '@shiftlark/core/http';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { io } from 'socket.io-client';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { Client, succeed, type Reply } from '../../../../dev/testing/client';
import { startTestServer } from '../../../../dev/testing/server';
import { accountJobs } from '../../jobs/account';

const server = await startTestServer({ env: { PUBLIC_URL: 'https://shifts.example' } });
const { stranger, clock, inbox } = server;
afterAll(() => server.stop());
beforeEach(() => clock.set('2027-03-01T09:00:00Z'));

const lookUp = (body: object, headers = {}) => stranger.post<SignInChallenge>('/auth/lookup', body, headers);
const verify = (body: object) => stranger.post<SignedIn>('/auth/verify', body);
const outcome = ({ status, body }: Reply<unknown>) =>
  status < 300 ? 'ok' : `${status} ${(body as ErrorBody).error.code}`;

async function askForCode({ email }: { email: string }) {
  const { challengeId } = await succeed(lookUp({ email }));
  const code = inbox.messagesTo(email)[0]?.code;
  return {
    right: { challengeId, code },
    wrong: { challengeId, code: code === '000000' ? '111111' : '000000' },
  };
}

async function tally(times: number, call: () => Promise<Reply<unknown>>) {
  const counts: Record<string, number> = {};
  for (const reply of await Promise.all(Array.from({ length: times }, call))) {
    counts[outcome(reply)] = (counts[outcome(reply)] ?? 0) + 1;
  }
  return counts;
}

async function newStarter() {
  const company = await server.company();
  return { company, amara: await company.hire('Amara Okafor') };
}

test('Amara signs in with the company code, her e-mail and a mailed code that works once', async () => {
  const { company, amara } = await newStarter();
  const companyCode = ` ${company.code.toLowerCase()} `;
  expect((await lookUp({ companyCode })).body).toEqual({
    workspace: { id: company.id, name: company.name, logoUrl: null, primaryColor: '#2563EB' },
    challengeId: null,
  });

  const { challengeId } = await succeed(lookUp({ companyCode, email: ` ${amara.email.toUpperCase()}` }));
  const code = inbox.messagesTo(amara.email)[0]?.code;
  const storedCodes = JSON.stringify(await server.ctx.db.rows('select * from sign_in_codes'));
  const { token, user, workspace } = await succeed(verify({ challengeId, code }));

  expect(user).toMatchObject({ id: amara.id, displayName: 'Amara Okafor', pushEnabled: true });
  expect((await new Client(server.url, token).get('/me')).body).toEqual({ user, workspace });
  expect(outcome(await verify({ challengeId, code }))).toBe('400 code_expired');
  expect(storedCodes).not.toMatch(new RegExp(`"${code}"|${challengeId}`));
  expect(JSON.stringify(await server.ctx.db.rows('select * from sessions'))).not.toContain(token);
});

test('a wrong code, a stranger, a leaver and someone with two jobs are each told what is the matter', async () => {
  const { company, amara } = await newStarter();
  await (await server.company()).hire('Amara Okafor', { email: amara.email });
  const here = { companyCode: company.code, email: amara.email };

  expect(outcome(await lookUp({}))).toBe('400 invalid_input');
  expect(outcome(await lookUp({ companyCode: 'NOSUCH' }))).toBe('404 unknown_company_code');
  expect(outcome(await lookUp({ email: 'nobody@example.com' }))).toBe('404 no_account');
  expect(outcome(await lookUp({ email: amara.email }))).toBe('409 company_code_needed');
  const { challengeId } = await succeed(lookUp(here));

  await company.admin.patch(`/employer/people/${amara.id}`, { active: false });
  expect(outcome(await lookUp(here))).toBe('404 no_account');
  expect(outcome(await verify({ challengeId, code: inbox.messagesTo(amara.email)[0]?.code }))).toBe(
    '400 code_expired',
  );
});

test('a code can be resent after 30 s, which ends the earlier one, and lasts 10 minutes', async () => {
  const { amara } = await newStarter();
  const first = await askForCode(amara);
  clock.advance(29 * SECOND_MS);
  const tooSoon = await lookUp({ email: amara.email });
  expect([outcome(tooSoon), tooSoon.headers.get('retry-after')]).toEqual(['429 resend_too_soon', '1']);

  clock.advance(SECOND_MS);
  const second = await askForCode(amara);
  expect(outcome(await verify(first.right))).toBe('400 code_expired');
  clock.advance(10 * MINUTE_MS - 1);
  expect(outcome(await verify(second.wrong))).toBe('400 wrong_code');
  clock.advance(1);
  expect(outcome(await verify(second.right))).toBe('400 code_expired');
});

test('ten taps at once send one mail, and an account gets ten codes an hour', async () => {
  const { amara } = await newStarter();
  expect(await tally(10, () => lookUp({ email: amara.email }))).toEqual({ ok: 1, '429 resend_too_soon': 9 });
  for (let sent = 1; sent < 10; sent += 1) {
    clock.advance(30 * SECOND_MS);
    await askForCode(amara);
  }
  clock.advance(30 * SECOND_MS);
  expect(outcome(await lookUp({ email: amara.email }))).toBe('429 too_many_codes');
  expect(inbox.messagesTo(amara.email)).toHaveLength(10);
});

test('however many guesses come at once, a code takes five and an account ten an hour', async () => {
  const { amara } = await newStarter();
  for (let round = 0; round < 2; round += 1) {
    const { right, wrong } = await askForCode(amara);
    expect(await tally(20, () => verify(wrong))).toEqual({ '400 wrong_code': 5, '400 code_expired': 15 });
    expect(outcome(await verify(right))).toBe('400 code_expired');
    clock.advance(30 * SECOND_MS);
  }
  expect(outcome(await verify((await askForCode(amara)).right))).toBe('429 too_many_attempts');
});

test('behind a proxy, 300 failures shut out that network alone, and successes do not count', async () => {
  const { code: companyCode } = await server.company();
  const from = (address: string) => ({ 'x-forwarded-for': address });
  expect(await tally(5, () => lookUp({ companyCode }, from('2001:db8::1')))).toEqual({ ok: 5 });
  for (let round = 0; round < 15; round += 1) {
    const guess = () => lookUp({ companyCode: 'NOSUCH' }, from(`2001:db8::${round + 1}`));
    expect(await tally(20, guess)).toEqual({ '404 unknown_company_code': 20 });
  }
  expect(outcome(await lookUp({ companyCode }, from('2001:db8::1')))).toBe('429 too_many_attempts');
  expect(outcome(await lookUp({ companyCode }, from('192.0.2.9, 2001:db8::1')))).toBe(
    '429 too_many_attempts',
  );
  expect(outcome(await lookUp({ companyCode }, from('192.0.2.9')))).toBe('ok');
});

test('a mail server that is down uses up neither the wait, the allowance nor the earlier code', async () => {
  const { amara } = await newStarter();
  const earlier = await askForCode(amara);
  clock.advance(30 * SECOND_MS);

  await inbox.stop();
  const outcomes = new Set<string>();
  for (let tries = 0; tries < 11; tries += 1) outcomes.add(outcome(await lookUp({ email: amara.email })));
  await inbox.resume();

  expect([...outcomes]).toEqual(['503 mail_unavailable']);
  expect(outcome(await verify(earlier.right))).toBe('ok');
  expect(outcome(await verify((await askForCode(amara)).right))).toBe('ok');
});

test('the mail is in the language chosen at sign-in', async () => {
  const { amara } = await newStarter();
  await lookUp({ email: amara.email, language: 'pl' });
  expect(inbox.messagesTo(amara.email)[0]?.subject).toMatch(/^\d{6} to Twój kod logowania/);
});

test('a session lasts 30 days from its last use, or until sign-out', async () => {
  const { company, amara } = await newStarter();
  clock.advance(29 * DAY_MS);
  expect(outcome(await amara.get('/me'))).toBe('ok');
  clock.advance(29 * DAY_MS);
  expect(outcome(await company.admin.get('/me'))).toBe('401 unauthorized');

  for (const job of accountJobs) await job.run(server.ctx, {});
  expect(await server.ctx.db.rows('select user_id as id from sessions')).toEqual([{ id: amara.id }]);
  expect((await amara.post('/auth/sign-out')).status).toBe(204);
  expect(outcome(await amara.get('/me'))).toBe('401 unauthorized');
});

test('for 14 days a leaver’s token reaches only the routes that take leavers, even if they are rehired', async () => {
  const { company, amara } = await newStarter();
  const ben = await company.hire('Ben Carter');
  for (const { id } of [amara, ben]) await company.admin.patch(`/employer/people/${id}`, { active: false });
  await company.admin.patch(`/employer/people/${amara.id}`, { active: true });

  clock.advance(14 * DAY_MS - 1);
  expect(outcome(await amara.get('/me'))).toBe('401 deactivated');
  expect(outcome(await amara.post('/auth/sign-out'))).toBe('ok');
  clock.advance(1);
  expect(outcome(await ben.post('/auth/sign-out'))).toBe('401 unauthorized');
});

test('the console’s cookie is for administrators, and no other site can use it', async () => {
  const { company, amara } = await newStarter();
  const { right } = await askForCode(amara);
  expect(outcome(await stranger.post('/auth/console', right))).toBe('403 forbidden');
  expect(outcome(await verify(right))).toBe('ok');

  const signedIn = await stranger.post('/auth/console', (await askForCode(company.admin)).right);
  const [cookie = '', ...attributes] = signedIn.headers.get('set-cookie')?.split('; ') ?? [];
  expect(signedIn.body).not.toHaveProperty('token');
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']));

  const socketFrom = (origin: string) =>
    new Promise((resolve) => {
      const socket = io(server.url, {
        transports: ['websocket'],
        forceNew: true,
        reconnection: false,
        extraHeaders: { cookie, origin },
      });
      socket.on('connect', () => resolve('ok')).on('connect_error', ({ message }) => resolve(message));
    });
  expect(await socketFrom('https://shifts.example')).toBe('ok');
  expect(await socketFrom('https://blog.shifts.example')).toBe('unauthorized');

  expect(outcome(await stranger.get('/employer/people', { cookie }))).toBe('ok');
  expect(outcome(await stranger.post('/auth/sign-out', {}, { cookie }))).toBe('403 forbidden');
  const signedOut = await stranger.post('/auth/sign-out', {}, { cookie, ...CONSOLE_HEADERS });
  expect(signedOut.headers.get('set-cookie')).toContain('Max-Age=0');
  expect(outcome(await stranger.get('/me', { cookie }))).toBe('401 unauthorized');
});

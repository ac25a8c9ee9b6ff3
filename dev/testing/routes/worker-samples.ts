import { randomUUID } from 'node:crypto';
import type { Page } from '@shiftlark/core/http';
import { succeed } from '../client';
import { USUAL_SITE } from '../company';
import { plainPicture, sendPhoto } from '../photos';
import { LAST_WEEK, NOW, PRIVATE_WORDS, THIS_WEEK, type Firm } from './firm';
import type { Sample, Samples } from './sample';

export const PICTURE = { content: await plainPicture().jpeg().toBuffer(), name: 'picture.jpg' };
const ON_SITE = { lat: USUAL_SITE.lat, lng: USUAL_SITE.lng, accuracyM: 10 };

export const noInput = (): Sample => ({});
export const theShift = ({ shift }: Firm): Sample => ({ params: { id: shift.id } });
const thePhoto = ({ photoId }: Firm): Sample => ({ params: { id: photoId } });
const phoneWrite = (fields: object = {}): Sample => ({ body: { id: randomUUID(), ...fields } });

async function mailedCode({ hire, server }: Firm): Promise<Sample> {
  const { email } = await hire('Priya Patel', { isAdmin: true });
  const { challengeId } = await succeed(
    server.stranger.post<{ challengeId: string }>('/auth/lookup', { email }),
  );
  return { body: { challengeId, code: server.inbox.messagesTo(email)[0]?.code } };
}

export const workerSamples: Samples = {
  'GET /health': noInput,
  'GET /openapi.json': noInput,
  'POST /auth/lookup': ({ code, amara }) => ({ body: { companyCode: code, email: amara.email } }),
  'POST /auth/verify': mailedCode,
  'POST /auth/console': mailedCode,
  'POST /auth/sign-out': async ({ hire }) => ({ by: await hire('Kwame Mensah') }),
  'GET /me': noInput,
  'POST /me/preferences': () => phoneWrite({ language: 'pl' }),
  'GET /workspace/branding': noInput,
  'GET /workspaces/:id/logo': async ({ id, admin }) => {
    await succeed(admin.upload('/employer/settings/logo', {}, PICTURE));
    return { params: { id } };
  },
  'GET /alerts': noInput,
  'POST /alerts/read': async ({ amara }) => {
    const { items } = await succeed(amara.get<Page<{ id: string }>>('/alerts?limit=1'));
    return { ...phoneWrite({ alertIds: [items[0]?.id] }), passesOver: ['alertIds'] };
  },

  'GET /shifts': ({ amara, dana }) => ({
    by: dana,
    query: { userId: amara.id, from: THIS_WEEK, to: '2027-06-13' },
  }),
  'GET /shifts/:id': theShift,
  'POST /task-ticks': ({ shift }) =>
    phoneWrite({ shiftId: shift.id, taskId: shift.tasks[0]?.id, done: true, deviceAt: NOW }),
  'POST /clock-events': ({ shift }) =>
    phoneWrite({ shiftId: shift.id, type: 'break_end', deviceAt: NOW, ...ON_SITE }),
  'POST /route-points': ({ shift }) =>
    phoneWrite({ shiftId: shift.id, points: [{ id: randomUUID(), at: NOW, ...ON_SITE }] }),
  'GET /shifts/:id/route-points': theShift,
  'GET /timesheets/:weekStart': () => ({ params: { weekStart: THIS_WEEK } }),
  'POST /timesheets/:weekStart/submit': () => ({ ...phoneWrite(), params: { weekStart: LAST_WEEK } }),
  'POST /correction-requests': async ({ addPastShift }) => {
    const { id, start, end } = await addPastShift();
    const events = [
      { type: 'in', effectiveAt: start },
      { type: 'out', effectiveAt: end },
    ];
    return phoneWrite({ shiftId: id, voids: [], events, reason: PRIVATE_WORDS });
  },

  'POST /photos': async ({ addPastShift }) => ({
    ...phoneWrite({ shiftId: (await addPastShift()).id, kind: 'before', takenAt: NOW }),
    files: [PICTURE],
  }),
  'GET /photos/:id/file': thePhoto,
  'GET /photos/:id/thumbnail': thePhoto,
  'DELETE /photos/:id': async ({ amara, shift }) => ({
    params: { id: (await succeed(sendPhoto(amara, { shiftId: shift.id }))).id },
  }),
  'GET /shifts/:shiftId/photos': ({ shift }) => ({ params: { shiftId: shift.id } }),
  'POST /issues': ({ shift, photoId }) => ({
    ...phoneWrite({
      shiftId: shift.id,
      category: 'safety',
      description: PRIVATE_WORDS,
      photoIds: [photoId],
      deviceAt: NOW,
    }),
    passesOver: ['photoIds'],
  }),
  'GET /issues': ({ shift }) => ({ query: { shiftId: shift.id } }),
  'GET /issues/recipient': noInput,
  'POST /issues/:issueId/status': ({ dana, issue }) => ({
    ...phoneWrite({ status: 'acknowledged' }),
    by: dana,
    params: { issueId: issue.id },
  }),
  'GET /threads': () => ({ listsColleagues: true }),
  'GET /threads/:threadId/messages': ({ issue: { threadId } }) => ({ params: { threadId } }),
  'POST /messages': ({ issue: { threadId }, photoId }) => ({
    ...phoneWrite({ threadId, photoId, text: PRIVATE_WORDS, deviceAt: NOW }),
    passesOver: ['photoId'],
  }),
  'POST /threads/:threadId/read': ({ issue: { threadId } }) => ({
    ...phoneWrite({ seq: 1 }),
    params: { threadId },
  }),
  'GET /colleagues': () => ({ listsColleagues: true }),
  'GET /team/status': ({ dana }) => ({ by: dana }),
  'GET /team/members/:userId/shifts': ({ amara, dana }) => ({ by: dana, params: { userId: amara.id } }),

  'GET /pay-documents': noInput,
  'GET /pay-documents/:id/file': ({ payslipId }) => ({ params: { id: payslipId } }),
  'POST /deletion-requests': () => phoneWrite(),
  'GET /deletion-requests': noInput,
};

import { randomUUID } from 'node:crypto';
import type { AlertPage } from '@shiftlark/core/alerts/types';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import { startTestServer } from '../../../../dev/testing/server';
import { createAlerts } from '../../services/alerts/create-alerts';

const server = await startTestServer();
afterAll(() => server.stop());

test('Amara pages through her alerts, newest first, and reads only her own', async () => {
  const { admin, ...company } = await server.company();
  const amara = await company.hire('Amara Okafor');
  for (const refId of ['2027-02-01', '2027-02-08', '2027-02-15']) {
    server.clock.advance(1000);
    await createAlerts(
      server.ctx,
      [amara, admin].map(({ id }) => ({
        userId: id,
        type: 'timesheet',
        refId,
        details: { outcome: 'approved' },
      })),
    );
  }

  const first = await succeed(amara.get<AlertPage>('/alerts?limit=2'));
  expect(first).toMatchObject({
    unreadCount: 3,
    items: [{ refId: '2027-02-15', read: false }, { refId: '2027-02-08' }],
  });
  expect((await amara.get(`/alerts?cursor=${first.nextCursor}`)).body).toMatchObject({
    items: [{ refId: '2027-02-01' }],
    nextCursor: null,
  });

  const [newest, middle] = first.items;
  await admin.post('/alerts/read', { id: randomUUID(), alertIds: [newest?.id] });
  const older = { id: randomUUID(), before: middle?.createdAt };
  expect(await amara.post('/alerts/read', older)).toMatchObject({
    status: 201,
    body: { id: older.id, unreadCount: 1 },
  });
  expect((await amara.post('/alerts/read', older)).status).toBe(200);
  expect((await amara.post('/alerts/read', { id: randomUUID() })).status).toBe(400);
  expect((await amara.post('/alerts/read', { id: randomUUID(), alertIds: [newest?.id] })).body).toMatchObject(
    { unreadCount: 0 },
  );
  expect((await admin.get('/alerts')).body).toMatchObject({ unreadCount: 3 });
});

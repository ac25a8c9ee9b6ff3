import { afterAll, expect, test } from 'vitest';
import { beginStory } from '../../dev/simulation/story';
import { succeed } from '../../dev/testing/client';
import { issuePayslip } from '../../dev/testing/pay';
import { startTestServer } from '../../dev/testing/server';
import { payFilesOf } from './pay-files';

const server = await startTestServer();
afterAll(() => server.stop());

test('the six newest PDFs are saved unopened, a withdrawn one is removed, and sign-out removes the rest', async () => {
  const { company, amara, handset } = await beginStory(server);
  handset.setReach('offline');
  const ids: string[] = [];
  for (const net of ['1', '2', '3', '4', '5', '6', '7'])
    ids.push((await succeed(issuePayslip(company.admin, amara, { net }))).id);
  handset.setReach('online');
  await handset.sync();
  const payFiles = payFilesOf(handset.session);
  const saved = async () => (await payFiles.takeStock()).sort();
  await expect.poll(saved).toEqual(ids.slice(1).sort());

  await succeed(company.admin.post('/employer/pay-documents/withdraw', { ids: ids.slice(-1) }));
  await expect.poll(saved).toEqual(ids.slice(0, -1).sort());

  await handset.runtime.auth.signOut();
  expect(await saved()).toEqual([]);
});

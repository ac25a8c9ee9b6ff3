import { randomUUID } from 'node:crypto';
import { PROOF_LIMITS } from '@shiftlark/core/limits';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { afterAll, expect, test } from 'vitest';
import { succeed, type Client } from '../../../../dev/testing/client';
import { plainPicture, sendPhoto } from '../../../../dev/testing/photos';
import { startTestServer } from '../../../../dev/testing/server';
import { at, WEEK, Workplace } from '../../../../dev/testing/workplace';

const server = await startTestServer();
afterAll(() => server.stop());

const ofShift = (id: string) => `/employer/shifts/${id}/proof-of-work`;
const ofSite = (id: string, from = WEEK, to = '2027-03-07') =>
  `/employer/sites/${id}/proof-of-work?from=${from}&to=${to}`;

async function readPdf(office: Client, path: string) {
  const { status, headers, bytes } = await office.get(path);
  expect([status, headers.get('content-type')]).toEqual([200, 'application/pdf']);
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const words: string[] = [];
  let pictures = 0;
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    words.push(...(await page.getTextContent()).items.map((item) => ('str' in item ? item.str : '')));
    pictures += (await page.getOperatorList()).fnArray.filter((op) => op === OPS.paintImageXObject).length;
  }
  return { text: words.join(' ').replace(/\s+/g, ' '), pictures, pages: pdf.numPages };
}

test("a shift's proof shows the brand, times, tasks and photos, and nothing private", async () => {
  const { company, office } = await Workplace.open(server, 'Tue 08:00');
  const lukasz = await company.hire('Łukasz Ștefănescu', { payrollId: 'P-7731' });
  await succeed(
    office.upload('/employer/settings/logo', {}, { content: await plainPicture().png().toBuffer() }),
  );
  const site = await company.addSite({ accessNotes: 'Alarm code 4821' });
  const tasks = [{ title: 'Mop the lobby' }, { title: 'Descale the taps' }];
  const shift = await company.addShift([lukasz], {
    siteId: site.id,
    start: at('09:00'),
    end: at('12:00'),
    tasks,
  });
  const shiftId = shift.id;

  await succeed(lukasz.clock(shift, 'in', { deviceAt: at('08:58') }));
  await succeed(
    lukasz.clock(shift, 'out', { deviceAt: at('12:03'), lat: 53.5, overrideReason: 'At the doctor' }),
  );
  await succeed(
    lukasz.post('/task-ticks', {
      id: randomUUID(),
      shiftId,
      taskId: shift.tasks[0]!.id,
      done: true,
      deviceAt: at('10:15'),
    }),
  );
  await succeed(sendPhoto(lukasz, { shiftId, caption: 'Muddy floor' }));
  await succeed(sendPhoto(lukasz, { shiftId, kind: 'after', caption: 'Clean floor' }));
  await succeed(sendPhoto(lukasz, { shiftId, kind: 'issue', caption: 'Broken vase' }));
  const blurred = await succeed(sendPhoto(lukasz, { shiftId, caption: 'Blurred' }));
  await succeed(lukasz.delete(`/photos/${blurred.id}`));

  const { text, pictures, pages } = await readPdf(office, ofShift(shiftId));
  expect({ pictures, pages }).toEqual({ pictures: 3, pages: 1 });
  expect(text).toMatch(/Brightwell Cleaning.*1 Mar 2027 Harbour House 12 Quay Street/);
  expect(text).toContain('Łukasz Ștefănescu 08:58 ✓ Verified on site 12:03 Not verified 3:05');
  expect(text).toMatch(/Mop the lobby 10:15 Descale the taps Not ticked.*Muddy floor.*Clean floor/);
  expect(text).not.toMatch(/53\.|-2\.2|4821|doctor|P-7731|@|Broken vase|Blurred/);
});

test("a site's proof claims no more than was recorded", async () => {
  const work = await Workplace.open(server, 'Fri 10:00');
  const on = (day: string) => work.shift(`${day} 09:00`, `${day} 12:00`);
  const [forgotten, entered, , cancelled, running] = await Promise.all([
    on('Mon'),
    on('Tue'),
    on('Wed'),
    on('Thu'),
    on('Fri'),
    on('Sat'),
  ]);
  await work.sync(forgotten, ['in', 'Mon 09:00']);
  await succeed(
    work.correct(entered, [
      ['in', 'Tue 09:00'],
      ['out', 'Tue 11:30'],
    ]),
  );
  await work.editShift(cancelled, { status: 'cancelled' });
  await work.sync(running, ['in', 'Fri 09:05']);

  const { text } = await readPdf(work.office, ofSite(running.siteId));
  expect(text).toMatch(/3 of 4.*2:30.*2 of 3/);
  expect(text).toMatch(/Monday.*No clock-out recorded.*Tuesday.*11:30 Entered by the office 2:30/);
  expect(text).toMatch(/Wednesday.*No attendance was recorded.*Friday.*Still clocked in/);
  expect(text).not.toMatch(/Thursday|Saturday/);
});

test('a long task list runs over numbered pages, and none of it is lost', async () => {
  const { company, office, amara } = await Workplace.open(server, 'Tue 08:00');
  const tasks = Array.from({ length: 100 }, (_, room) => ({
    title: `Clean ${'every corner, '.repeat(12)}room ${room}.`,
  }));
  const shift = await company.addShift([amara], { tasks });
  await succeed(amara.clock(shift, 'in'));

  const { text, pages } = await readPdf(office, ofShift(shift.id));
  expect(text).toContain(`Page 3 of ${pages}`);
  expect(tasks.filter(({ title }) => !text.includes(title))).toEqual([]);
});

test('a report that would be empty or too large is refused, and so is anyone but the office', async () => {
  const work = await Workplace.open(server, 'Tue 08:00');
  const { id, siteId } = await work.shift();
  const refusal = async (path: string) => (await work.office.get<{ error: object }>(path)).body.error;

  expect(await refusal(ofSite(siteId, '2027-02-01', '2027-02-07'))).toMatchObject({
    code: 'nothing_to_report',
  });
  expect(await refusal(ofSite(siteId, WEEK, '2027-02-01'))).toMatchObject({ code: 'invalid_input' });
  await server.ctx.db.run(
    `insert into shifts (workspace_id, site_id, starts_at, ends_at)
     select workspace_id, site_id, starts_at, ends_at from shifts, generate_series(1, $2) where id = $1`,
    [id, PROOF_LIMITS.shifts],
  );
  expect(await refusal(ofSite(siteId))).toEqual({
    code: 'report_too_large',
    message: 'A report holds at most 200 shifts. Choose a shorter period.',
  });

  const rival = await server.company();
  for (const path of [ofShift(id), ofSite(siteId)])
    expect([(await work.amara.get(path)).status, (await rival.admin.get(path)).status]).toEqual([403, 404]);
});

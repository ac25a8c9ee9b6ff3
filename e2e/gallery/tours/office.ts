import { randomUUID } from 'node:crypto';
import { settleLapsedStints } from '../../../backend/src/services/attendance/cutoffs';
import { usualTaps, work } from '../../../dev/demo/attendance';
import { gatherDemo, named, shiftsBetween } from '../../../dev/demo/demo';
import { DEMO_ADMIN, DEMO_SUPERVISOR } from '../../../dev/demo/logins';
import { seedDemo } from '../../../dev/demo/seed';
import { succeed } from '../../../dev/testing/client';
import { pdfOf } from '../../../dev/testing/pay';
import { STORY_START } from '../../support/scene';
import { choose, open, openRow, tour, type, type Step, type Venue } from '../tour';

const LAST_WEEK = '2027-05-31';

const file = (name: string, content: string | Buffer) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

const importing =
  (csv: string): Step =>
  ({ page }) =>
    page.locator('input[type=file]').setInputFiles(file('staff.csv', csv));

const fillInPayRun: Step = async ({ page }) => {
  const pdf = await pdfOf(['Payslip']);
  const dates = page.getByRole('dialog').locator('input[type=date]');
  await dates.nth(0).fill(LAST_WEEK);
  await dates.nth(1).fill('2027-06-06');
  await page.getByLabel('Choose the PDFs').setInputFiles([file('00101.pdf', pdf), file('cover.pdf', pdf)]);
  await page
    .getByLabel('Choose the sheet')
    .setInputFiles(file('run.csv', 'Payroll ID,Gross,Net\n00101,420,361.50'));
};

/** A page's canvas is clear, and then white, before any words are on it. */
const pdfIsDrawn: Step = ({ page }) =>
  page.waitForFunction(() => {
    const canvas = document.querySelector('canvas');
    const pixels = canvas?.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height).data;
    return pixels?.some((channel) => channel > 0 && channel < 255);
  });

async function setUp({ server, scene }: Venue) {
  const nowMs = Date.parse(STORY_START);
  await seedDemo(server.env, nowMs);
  const workspace = await server.ctx.db.first<{ id: string }>('select id from workspaces');
  const demo = (await gatherDemo(server, workspace!.id, nowMs))!;
  const [yesterday, today] = (await shiftsBetween(demo, '2027-06-08', '2027-06-09')).filter(
    ({ assigneeIds }) => assigneeIds.includes(demo.worker.id),
  );
  await work(demo, demo.worker, today!, usualTaps(demo.worker, today!));
  server.clock.runFrom(STORY_START);
  await settleLapsedStints(server.ctx);
  await succeed(named(demo, 'Siobhán').post('/deletion-requests', { id: randomUUID() }));
  return { page: await scene.phone(DEMO_SUPERVISOR), photographedShiftId: yesterday!.id };
}

export const office = tour('The supervisor and the office of the demo firm', setUp, [
  ['Home', 'supervisor', 'Cotton Mill Studios'],
  ['TeamStatus', 'full', 'Amara Okafor', /^Team status/],
  ['TeamStatus', 'member sheet', 'Before', /Amara Okafor/],
  ['MemberShifts', 'full', /^Tasks done/, 'Shifts and photos'],
  ['Chat', 'issues', 'Acknowledge', 'Back', 'Back', choose('tab', 'Chat'), choose('radio', 'Issues')],

  ['/board', 'today', 'Amara Okafor', async (hands) => (hands.page = await hands.scene.console(DEMO_ADMIN))],
  ['/board', 'by site', 'Amara Okafor', 'By site'],
  ['/board', 'issues drawer', 'Acknowledge', 'Review issues'],
  [
    '/board',
    'shift drawer',
    'Clean the kitchen',
    ({ page, photographedShiftId }) => page.goto(`/console/board?shift=${photographedShiftId}`),
  ],
  ['/rota', 'by person', 'Kwame Mensah', 'Close', choose('link', 'Rota'), 'Next week'],
  ['/rota', 'shift drawer', 'Cancel shift', /^Wed 16 Jun.*Harbour House/],
  ['/rota', 'cancel dialog', /^Cancel .*\?$/, 'Cancel shift'],
  ['/rota', 'by site', 'Oakfield Primary School', open('/rota?by=site')],
  ['/rota', 'new shift drawer', 'Publish', 'New shift'],
  ['/rota', 'copy dialog', 'Copy a week', 'Close', 'Copy week'],
  ['/exceptions', 'full', 'João Pereira', open('/exceptions')],
  ['/exceptions', 'unverified drawer', 'Decline', openRow('Marisol')],
  ['/exceptions', 'request drawer', 'Decline', 'Close', openRow('Łukasz')],
  ['/exceptions', 'decline dialog', 'Cancel', 'Decline'],
  ['/exceptions', 'correction drawer', 'Save correction', 'Cancel', 'Close', openRow('João'), 'Correct'],
  ['/timesheets', 'last week', 'Amara Okafor', open(`/timesheets?week=${LAST_WEEK}`)],
  ['/timesheets', 'week drawer', /^Planned/, openRow('João')],
  ['/timesheets', 'approve dialog', 'Cancel', 'Close', choose('checkbox', 'Select all'), 'Approve selected'],
  ['/timesheets', 'payroll drawer', 'Layout', 'Cancel', 'Previous week', 'Payroll file'],
  ['/pay-documents', 'full', /^£/, 'Close', choose('link', 'Pay documents')],
  ['/pay-documents', 'document drawer', 'Withdraw', openRow('Amara'), pdfIsDrawn],
  ['/pay-documents', 'withdraw dialog', /^Withdraw .*\?$/, 'Withdraw'],
  ['/pay-documents', 'upload drawer', /^Gross/, open('/pay-documents?upload=one')],
  ['/pay-documents', 'pay run drawer', 'Choose the sheet', 'Close', 'Upload a pay run'],
  ['/pay-documents', 'pay run preview', 'cover.pdf', fillInPayRun, 'Preview'],
  ['/people', 'full', 'Amara Okafor', open('/people')],
  ['/people', 'person drawer', 'Mark as leaver', openRow(/^Dana/)],
  ['/people', 'lost phone dialog', 'Sign out', 'Sign out a lost phone'],
  ['/people', 'leaver dialog', /left\?$/, 'Cancel', 'Mark as leaver'],
  ['/people', 'deletion requests', 'Siobhán O’Neill', 'Cancel', 'Close', 'Deletion requests 1'],
  ['/people', 'deletion drawer', 'Erase their data', openRow('Siobhán')],
  ['/sites', 'full', 'Harbour House', 'Close', choose('link', 'Sites')],
  ['/sites', 'site drawer', 'Save', openRow('Harbour House')],
  ['/sites', 'proof of work dialog', 'Download PDF', 'Close', /^Proof of work for Harbour/],
  ['/import', 'column guide', 'Template', open('/import?kind=people')],
  ['/import', 'wrong rows', /tom\.example/, importing('Forename,Surname,E-mail\nTom,Reilly,tom.example')],
  ['/import', 'preview', 'Import 1 person', importing('Forename,Surname,E-mail\nTom,Reilly,tom@example.com')],
  ['/import', 'matching columns', /^First row/, 'Match columns'],
  ['/branding', 'with a logo', 'Company code', open('/branding')],
  ['/settings', 'as founded', 'New key', choose('link', 'Settings')],
  ['/settings', 'new key dialog', 'Create key', 'New key', type('Name', 'Payroll bureau')],
  ['/settings', 'key shown once', 'Done', 'Create key'],
  ['/settings', 'revoke dialog', 'Revoke key', 'Done', 'Revoke Payroll bureau'],
]);

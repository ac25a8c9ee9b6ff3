import { randomUUID } from 'node:crypto';
import { moveBy } from '@shiftlark/core/geo/projection';
import { succeed } from '../../../dev/testing/client';
import { USUAL_SITE } from '../../../dev/testing/company';
import { issuePayslip, pdfOf } from '../../../dev/testing/pay';
import { shoot } from '../../support/camera';
import { sees } from '../../support/phone';
import { choose, open, openRow, phoneIs, tour, type, type Step, type Venue } from '../tour';

const FIRM = 'Greater Manchester and Cheshire Facilities Management Partnership';
const SITE = 'Wythenshawe Hospital Cardiothoracic Outpatients, North Entrance';
const WORKER = 'Maria-Magdalena Wojciechowska-Vasconcelos de Albuquerque';
const COLLEAGUE = 'Oluwadamilare Featherstonehaugh-Cholmondeley';

const failing =
  (path: string): Step =>
  ({ page, server }) =>
    page.route(`${server.url}${path}`, async (route) =>
      route.fulfill({ response: await route.fetch(), status: 500, json: {} }),
    );

/** Answers with a list whose one item has nothing that a screen could draw. */
const garbled =
  (path: string): Step =>
  ({ page, server }) =>
    page.route(`${server.url}${path}`, async (route) =>
      route.fulfill({
        response: await route.fetch(),
        json: { items: [{ id: randomUUID() }], nextCursor: null },
      }),
    );

/** No rule of the rota refuses a clock-out, so this sends it for a shift that the server does not know. */
const misdirectClockEvents: Step = ({ page, server }) =>
  page.route(`${server.url}/clock-events`, (route) =>
    route.continue({ postData: { ...(route.request().postDataJSON() as object), shiftId: randomUUID() } }),
  );

async function setUp({ server, scene }: Venue) {
  const company = await server.company({ name: FIRM });
  await succeed(company.admin.patch('/employer/settings', { primaryColor: '#0A0A0A' }));
  const email = 'maria-magdalena.wojciechowska-vasconcelos@facilities-partnership.example';
  const maria = await company.hire(WORKER, { email, role: 'supervisor' });
  const colleague = await company.hire(COLLEAGUE, { supervisorId: maria.id });
  const uninvited = { firstName: 'Tom', lastName: 'Reilly', email: 'tom@example.com', role: 'operative' };
  await succeed(company.admin.post('/employer/people', uninvited));
  const newcomer = await company.hire('Ana Popescu');
  await succeed(newcomer.post('/deletion-requests', { id: randomUUID() }));
  const { id: siteId } = await company.addSite({
    name: SITE,
    address: 'Building 14, Southmoor Road Industrial Estate, Wythenshawe, Greater Manchester M23 9LT',
    taskTitles: [
      'Disinfect every handrail, door plate and lift button between reception and the third floor',
    ],
  });
  const shift = await company.addShift([maria, colleague], { siteId });
  await company.addShift([maria], { siteId, start: '2027-06-10T21:00:00Z', end: '2027-06-11T05:00:00Z' });
  const overrideReason =
    'Security sent me round to the loading bay on the far side of the multi-storey car park';
  await succeed(colleague.clock(shift, 'in', { ...moveBy(shift.site, { eastM: 900 }), overrideReason }));
  const message = {
    id: randomUUID(),
    threadId: maria.id,
    text: `https://example.com/${'directions'.repeat(8)}`,
  };
  await succeed(colleague.post('/messages', { ...message, deviceAt: server.clock.inMinutes(0) }));
  await succeed(issuePayslip(company.admin, maria, {}, await pdfOf(['Payslip'], 'QQ123456C')));
  const page = await scene.phone(maria, { permissions: { location: 'askable', background: 'askable' } });
  return { page, company, shift };
}

export const badDay = tour('A bad day at a near-black firm with very long names', setUp, [
  ['Home', 'long names', SITE],
  ['TeamStatus', 'long names', COLLEAGUE, /^Team status/],
  [
    'TeamStatus',
    'long name in the sheet',
    'Shifts and photos',
    failing('/team/members/*/shifts*'),
    new RegExp(COLLEAGUE),
  ],
  ['MemberShifts', 'failed', 'Try again', 'Shifts and photos'],
  [
    'MemberShifts',
    'crashed',
    'Something went wrong',
    'Back',
    garbled('/team/members/*/shifts*'),
    new RegExp(COLLEAGUE),
    'Shifts and photos',
  ],
  ['Alerts', 'long names', 'New', 'Try again', /^Unread alerts/],
  ['Profile', 'long names', WORKER, 'Back', choose('tab', 'Profile')],
  ['PayDocument', 'password', 'Open PDF', choose('tab', 'Pay'), /^Payslip £/],
  ['Schedule', 'night shift', 'Tomorrow', 'Back', choose('tab', 'Schedule')],
  ['ShiftDetail', 'too early', /^Clock in from/, /^22:00/],
  ['LiveMap', 'no access', /^Allow location/, 'Live map'],
  [
    'Clock',
    'location primer',
    'Share your location at work',
    'Back',
    'Back',
    choose('tab', 'Home'),
    'Clock in',
  ],
  ['Clock', 'location denied', 'Open Settings', phoneIs({ answers: { location: 'deny' } }), 'Continue'],
  [
    'Clock',
    'route warning',
    'Your route may be incomplete',
    'Back',
    phoneIs({ hasFix: false, permissions: { location: 'granted', background: 'denied' } }),
    'Clock in',
  ],
  ['Clock', 'weak signal', /^The signal is weak/, 'Continue'],
  [
    'Clock',
    'override',
    /^You are 2 km/,
    'Back',
    phoneIs({ hasFix: true, position: moveBy(USUAL_SITE, { northM: 2000 }) }),
    'Clock in',
    'Continue',
  ],
  ['Clock', 'leave sheet', 'Leave without saving?', choose('radio', 'Other entrance'), 'Back'],
  [
    'Clock',
    'not verified and offline',
    'Saved on this phone',
    'Stay here',
    phoneIs({ signal: false }),
    'Clock in anyway',
  ],
  ['Home', 'offline', /waiting to be sent$/, 'Done'],
  ['Clock', 'not saved', 'Not saved', phoneIs({ storageFull: true, position: USUAL_SITE }), 'Start break'],
  ['ShiftDetail', 'toast', 'Not saved', 'Back', new RegExp(SITE), choose('checkbox', /^Disinfect/)],
  ['ShiftDetail', 'offline', 'Navigate', phoneIs({ storageFull: false }), 'Back', new RegExp(SITE)],
  [
    'PhotoGrid',
    'queued',
    'Queued',
    'Take photo',
    ({ page }) => shoot(page, 'Before'),
    'Save photo',
    'See all photos',
  ],
  ['Chat', 'offline', 'Your team', 'Back', 'Back', choose('tab', 'Chat')],
  ['Thread', 'queued', 'Queued', /^Your team/, 'Running late'],
  ['Timesheet', 'offline', 'Total hours', 'Back', choose('tab', 'Home'), /^Hours this week/],
  [
    'Schedule',
    'never loaded',
    'Not saved on this phone yet',
    'Back',
    choose('tab', 'Schedule'),
    /choose another week/,
    'Previous month',
    /^Monday,? 3 May/,
  ],
  ['Unsent', 'queued', 'Send now', choose('tab', 'Home'), /waiting to be sent/],
  [
    'Unsent',
    'failed',
    'This shift was cancelled.',
    ({ company, shift }) =>
      succeed(company.admin.patch(`/employer/shifts/${shift.id}`, { status: 'cancelled' })),
    phoneIs({ signal: true }),
  ],
  ['Unsent', 'discard sheet', 'Discard this item?', 'Discard'],
  [
    'Clock',
    'clock-out refused',
    'Not accepted',
    'Keep it',
    'Back',
    async (hands) =>
      (hands.shift = await hands.company.addShift(
        hands.shift.assigneeIds.map((id) => ({ id })),
        { siteId: hands.shift.siteId },
      )),
    'Clock in',
    'Continue',
    ({ page }) => page.getByText('Received by your employer').waitFor(),
    'Done',
    misdirectClockEvents,
    'Clock out',
    ({ page }) => sees(page, '1 task is not ticked'),
    'Clock out',
  ],
  [
    'Home',
    'cancelled while working',
    /Please clock out/,
    'Close',
    ({ company, shift }) =>
      succeed(company.admin.patch(`/employer/shifts/${shift.id}`, { status: 'cancelled' })),
  ],

  [
    '/board',
    'long names',
    COLLEAGUE,
    async (hands) => (hands.page = await hands.scene.console(hands.company.admin)),
  ],
  ['/board', 'long names in the drawer', /^Disinfect/, openRow(COLLEAGUE)],
  ['/rota', 'long names', WORKER, open('/rota')],
  ['/exceptions', 'long names', COLLEAGUE, open('/exceptions')],
  ['/timesheets', 'long names', COLLEAGUE, open('/timesheets')],
  ['/people', 'long names', 'Tom Reilly', open('/people')],
  ['/people', 'invitations dialog', 'Cancel', 'Send invitations'],
  [
    '/people',
    'discard dialog',
    'Discard your changes?',
    'Cancel',
    'Add person',
    type('First name', 'Sam'),
    'Close',
  ],
  [
    '/people',
    'erase dialog',
    'Erase for good',
    'Discard',
    'Deletion requests 1',
    openRow('Ana Popescu'),
    'Erase their data',
  ],
  ['/people', 'erased', 'Deleted person', 'Erase for good'],
  ['/branding', 'near-black', 'Company code', open('/branding')],
  ['/sites', 'failed', 'This could not be loaded', failing('/employer/sites*'), open('/sites')],
  [
    '/pay-documents',
    'offline',
    'Connection lost.',
    choose('link', 'Pay documents'),
    ({ page }) => page.getByText(WORKER).waitFor(),
    ({ page }) => page.context().setOffline(true),
  ],
]);

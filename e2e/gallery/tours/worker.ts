import { moveBy } from '@shiftlark/core/geo/projection';
import { SITES } from '../../../dev/demo/firm';
import { DEMO_WORKER } from '../../../dev/demo/logins';
import { drawKitchen, type PictureKind } from '../../../dev/demo/pictures';
import { seedDemo } from '../../../dev/demo/seed';
import sharp from 'sharp';
import { shoot } from '../../support/camera';
import { button, words } from '../../support/phone';
import { choose, phoneIs, tour, type, type Step } from '../tour';

const BEFORE_HER_SHIFT = '2027-06-09T05:56:00+01:00';

const photograph =
  (buttonName: string, kind: PictureKind): Step =>
  async ({ page }) =>
    shoot(page, buttonName, sharp(await drawKitchen(kind)).resize(800));

const first =
  (name: string): Step =>
  ({ page }) =>
    button(page, name).first().click();

const scrollTo =
  (text: string): Step =>
  ({ page }) =>
    words(page, text).scrollIntoViewIfNeeded();

const restartWithNoMap: Step = ({ page }) => page.goto(`${page.url()}&map=none`);

export const worker = tour(
  'A worker’s day at the demo firm',
  async ({ server, scene }) => {
    await seedDemo(server.env, Date.parse(BEFORE_HER_SHIFT));
    server.clock.runFrom(BEFORE_HER_SHIFT);
    return { page: await scene.phone(DEMO_WORKER, { position: moveBy(SITES.harbour, { eastM: 40 }) }) };
  },
  [
    ['Home', 'next shift', 'Harbour House'],
    ['Schedule', 'week', 'Alder Road Clinic', choose('tab', 'Schedule')],
    ['Schedule', 'month sheet', 'June 2027', /choose another week/],
    ['Schedule', 'list', 'Tomorrow', 'Close', choose('radio', 'List')],
    ['ShiftDetail', 'scheduled', 'Getting in', choose('tab', 'Home'), /Harbour House/],
    ['LiveMap', 'inside the site', 'Inside site', 'Live map'],
    ['Clock', 'verified', 'Received by your employer', 'Back', 'Clock in'],
    ['PhotoCapture', 'before or after', 'How you found it', 'Done', choose('checkbox', /bins/), 'Take photo'],
    ['PhotoCapture', 'preview', 'Retake', photograph('Before', 'before'), type('Caption', 'Kitchen')],
    ['PhotoCapture', 'discard sheet', 'Discard this photo?', 'Back'],
    [
      'ShiftDetail',
      'working',
      '2 of 20',
      'Keep it',
      'Save photo',
      'Take photo',
      photograph('After', 'after'),
      'Save photo',
    ],
    ['PhotoGrid', 'uploaded', 'Uploaded', 'See all photos'],
    ['Photo', 'own', 'Delete photo', 'Before photo, Uploaded'],
    ['Photo', 'delete sheet', 'Delete this photo?', 'Delete photo'],
    [
      'ReportIssue',
      'errors',
      'Choose what it is about.',
      'Cancel',
      'Back',
      'Back',
      'Report issue',
      'Send report',
    ],
    [
      'ReportIssue',
      'filled in',
      '1 of 5',
      choose('radio', 'Damage'),
      'Water is leaking.',
      photograph('Add photo', 'issue'),
    ],
    ['ReportIssue', 'discard sheet', 'Discard this report?', 'Back'],
    ['Home', 'clocked in', /^2:1\d$/, 'Discard', 'Back', ({ scene }) => scene.pass(131)],
    ['Home', 'on a break', /^On break since/, 'Start break', 'Done'],
    ['Alerts', 'full', /payslip/i, 'End break', 'Done', /^Unread alerts/],
    ['Chat', 'threads', 'Dana Whitfield', 'Back', choose('tab', 'Chat')],
    ['Thread', 'with an issue', 'Damage', /^Dana Whitfield(,|\s)/],
    ['Thread', 'team', 'Sent', 'Back', /’s team/, 'On my way'],
    ['NewMessage', 'colleagues', 'Your supervisor', 'Back', 'New message'],
    [
      'Profile',
      'route stopped',
      'Your route is not being recorded',
      'Back',
      choose('tab', 'Profile'),
      phoneIs({ onScreen: false, permissions: { location: 'denied' } }),
      phoneIs({ onScreen: true }),
    ],
    [
      'Profile',
      'route restarted',
      'Recording your route',
      phoneIs({ permissions: { location: 'granted' } }),
      /then tap here/,
    ],
    ['Clock', 'clock out', '3 tasks are not ticked', choose('tab', 'Home'), 'Clock out'],
    ['Clock', 'summary', 'Received by your employer', 'Clock out'],
    ['Pay', 'documents', /^£/, 'Done', choose('tab', 'Pay')],
    ['PayDocument', 'payslip', 'Page 1 of 1', choose('radio', 'Payslip'), /^Payslip £/],
    ['Timesheet', 'open week', 'Submit week', 'Back', /Open timesheet/],
    ['Timesheet', 'submit sheet', 'Submit this week?', 'Submit week'],
    ['OwnRoute', 'recorded', /positions recorded$/, 'Cancel', first('See your route')],
    ['AskCorrection', 'as recorded', 'Add a break', 'Back', first('Ask for a correction')],
    ['AskCorrection', 'errors', /^Set each time/, 'Add a break', 'Send request'],
    ['AskCorrection', 'leave sheet', 'Leave without sending?', 'Back'],
    ['Timesheet', 'approved', /^Approved by/, 'Discard request', 'Previous week', 'Previous week'],
    ['Profile', 'all is well', 'Allowed', 'Back', choose('tab', 'Profile'), scrollTo('Amara Okafor')],
    ['Profile', 'appearance sheet', 'Dark', /^Appearance/],
    ['Profile', 'deletion sheet', 'Ask to delete your data?', 'Close', 'Request data deletion'],
    ['Profile', 'deletion pending', /^After that/, 'Send request', /^Data deletion/],
    ['Profile', 'sign-out sheet', 'Sign out?', 'Close', /^Sign out/],
    ['ShiftDetail', 'no map', 'Getting in', restartWithNoMap, 'Open shift'],
    ['LiveMap', 'no map', 'Outside site', 'Live map'],
  ],
);

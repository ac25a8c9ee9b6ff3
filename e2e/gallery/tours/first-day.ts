import type { Route } from '@playwright/test';
import { succeed } from '../../../dev/testing/client';
import { tap } from '../../support/phone';
import { mailedCode } from '../../support/sign-in';
import { choose, open, phoneIs, tour, type, type Step, type Venue } from '../tour';

const NEWCOMER = 'ana@sunbeam.example';
const ADMIN = 'helen@sunbeam.example';

interface Cast {
  code: string;
  heldBranding: Route[];
}

const askForCode =
  (email: string): Step<Cast> =>
  async (hands) => {
    hands.code = await mailedCode(hands.server.inbox, email, () => tap(hands.page, 'Continue'));
  };

const enterCode: Step<Cast> = ({ page, code }) => page.getByRole('textbox', { name: /code/ }).fill(code);

const holdBranding: Step<Cast> = ({ page, heldBranding }) =>
  page.route('**/workspace/branding', (route) => void heldBranding.push(route), { times: 1 });

const releaseBranding: Step<Cast> = ({ heldBranding }) =>
  Promise.all(heldBranding.map((route) => route.continue()));

async function setUp({ server, scene }: Venue) {
  const company = await server.company({ name: 'Sunbeam Services', code: 'SUNBEAM' });
  await succeed(company.admin.patch('/employer/settings', { primaryColor: '#FFE600' }));
  const ana = { firstName: 'Ana', lastName: 'Popescu', email: NEWCOMER, role: 'supervisor' };
  await succeed(company.admin.post('/employer/people', ana));
  const page = await scene.phone(undefined, {
    batterySaver: true,
    permissions: { notifications: 'askable' },
  });
  return { page, code: '', heldBranding: [] };
}

export const firstDay = tour<Cast>('A first day at a yellow firm, with everything empty', setUp, [
  ['SignIn', 'company code', 'Welcome to Shiftlark'],
  ['SignIn', 'offline', 'Offline', phoneIs({ signal: false })],
  ['SignIn', 'language sheet', 'Polski', phoneIs({ signal: true }), /^Language/],
  ['SignIn', 'unknown code', 'Unknown company code', 'Close', type('Company code', 'MOONBEAM'), 'Continue'],
  ['SignIn', 'work email', 'Sunbeam Services', type('Company code', 'SUNBEAM'), 'Continue'],
  ['CodeEntry', 'waiting', 'Check your email', type('Work email', NEWCOMER), askForCode(NEWCOMER)],
  ['CodeEntry', 'too short', 'Enter all 6 digits.', type('6-digit code', '4071'), 'Sign in'],
  ['Branding', 'loading', 'Getting your shifts ready', holdBranding, enterCode],
  ['Home', 'empty', 'No shifts assigned', releaseBranding],
  ['Home', 'notifications sheet', 'Hear about changes', /^Notifications are off/],
  ['Alerts', 'empty', 'No alerts yet', 'Close', /^Unread alerts/],
  ['TeamStatus', 'empty', 'No team members yet', 'Back', /^Team status/],
  ['Timesheet', 'empty', 'No hours this week', 'Back', /^Hours this week/],
  ['Schedule', 'empty', 'No shifts assigned', 'Back', choose('tab', 'Schedule')],
  ['Chat', 'empty', 'No messages yet', choose('tab', 'Chat')],
  ['Chat', 'no issues', 'No issues reported', choose('radio', 'Issues')],
  ['NewMessage', 'nobody found', 'Nobody with that name', 'New message', type('Search by name', 'Zed')],
  ['Thread', 'empty', 'Write the first one below.', type('Search by name', 'Hel'), /Helen Marsh/],
  ['Pay', 'empty', 'No pay documents yet', 'Back', choose('tab', 'Pay')],
  ['Profile', 'things to fix', 'Tap to allow', phoneIs({ precise: false }), choose('tab', 'Profile')],
  ['Unsent', 'empty', /^What you do without signal/, /^Unsent items/],

  ['/', 'sign-in', 'Work email', async (hands) => (hands.page = await hands.scene.console())],
  ['/', 'sign-in code', 'Sign-in code', type('Work email', ADMIN), askForCode(ADMIN)],
  ['/board', 'setting up', 'Add your sites', enterCode],
  ['/rota', 'empty', 'Add a site first', choose('link', 'Rota')],
  ['/exceptions', 'empty', 'Nothing to decide', choose('link', 'Exceptions')],
  ['/timesheets', 'empty', 'No hours in this week', choose('link', 'Timesheets')],
  ['/pay-documents', 'empty', 'No pay documents yet', choose('link', 'Pay documents')],
  ['/sites', 'empty', 'No sites yet', choose('link', 'Sites')],
  ['/branding', 'yellow', 'Company code', choose('link', 'Branding')],
  ['/', 'unknown page', 'There is no page at this address', open('/nowhere')],
]);

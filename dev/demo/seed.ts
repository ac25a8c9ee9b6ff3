import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import type { Shift } from '@shiftlark/core/rota/types';
import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import type { Instant } from '@shiftlark/core/time/types';
import { weekStartOf } from '@shiftlark/core/time/zone';
import { readSettings } from '../../backend/src/config/settings';
import { startServer } from '../../backend/src/start';
import type { Environment } from '../server-settings';
import { succeed } from '../testing/client';
import { StoryClock } from '../testing/clock';
import type { Stage } from '../testing/company';
import { workShifts } from './attendance';
import { gatherDemo, shiftsBetween, type Demo } from './demo';
import { FIRM, PAST_WEEKS } from './firm';
import { foundFirm } from './found';
import { DEMO_COMPANY_CODE } from './logins';
import { approveEarlierWeeks, askForCorrection, mishaps } from './mishaps';
import { issuePayslips } from './payslips';
import { ensureShiftNow } from './shift-now';
import { addTeamwork } from './teamwork';

async function writeHistory(demo: Demo, shifts: Shift[]): Promise<void> {
  await workShifts(demo, shifts, mishaps(demo, shifts));
  await askForCorrection(demo, shifts);
  await issuePayslips(demo, await approveEarlierWeeks(demo));
  demo.clock.set(demo.startedMs);
  for (const person of demo.people) {
    await succeed(person.post('/alerts/read', { id: randomUUID(), before: demo.clock.inMinutes(0) }));
  }
  await addTeamwork(demo, shifts);
}

async function bringUpToDate(stage: Stage, startedMs: number): Promise<void> {
  const firstMonday = addDays(weekStartOf(startedMs, FIRM.timezone), -PAST_WEEKS * DAYS_PER_WEEK);
  const existing = await stage.ctx.db.first<{ id: string; lastTapAt: Instant | null }>(
    'select id, (select max(at) from clock_events) as "lastTapAt" from workspaces where code = $1',
    [DEMO_COMPANY_CODE],
  );
  const demo = await gatherDemo(stage, existing?.id ?? (await foundFirm(stage, firstMonday)), startedMs);
  if (!demo) return;

  const shifts = await shiftsBetween(demo, firstMonday, addDays(demo.today, DAYS_PER_WEEK));
  if (existing)
    await workShifts(
      demo,
      shifts.filter(({ end }) => end > (existing.lastTapAt ?? '')),
      new Map(),
    );
  else await writeHistory(demo, shifts);

  demo.clock.set(startedMs);
  for (const person of [demo.worker, demo.supervisor]) await ensureShiftNow(demo, person, shifts);
  for (const person of demo.people) {
    // A phone that has fetched its shifts is not e-mailed about them.
    await succeed(person.get(`/shifts?from=${demo.thisWeek}&to=${addDays(demo.today, 4 * DAYS_PER_WEEK)}`));
    await succeed(person.post('/auth/sign-out'));
  }
}

/** Makes the demo firm, or brings it up to now, by playing its story through a server whose clock it moves. */
export async function seedDemo(env: Environment, nowMs = Date.now()): Promise<void> {
  const clock = new StoryClock();
  const server = await startServer({
    settings: readSettings(env),
    now: clock.now,
    log: pino({ level: 'error' }),
    runJobs: false,
  });
  try {
    await bringUpToDate({ url: server.url, ctx: server.ctx, clock }, nowMs);
  } finally {
    await server.stop();
  }
}

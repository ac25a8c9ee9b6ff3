import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import { HOUR_MS, MINUTE_MS } from '@shiftlark/core/time/units';
import { localToMs, toInstant } from '@shiftlark/core/time/zone';
import type { TestServer } from '../testing/server';
import { auditWeek, NO_LOSSES, type Losses, type Totals } from './audit';
import { Dice } from './dice';
import { Handset } from './handset';
import { whenIdle } from './network';
import { HABITS, planDay } from './plan';
import { Worker, type Mishap, type Setting } from './worker';

const ZONE = 'Europe/London';
/** The clocks go forward on this week's Sunday. */
const FIRST_WEEK = '2027-03-22';
/** Wednesday to Sunday, as days after Monday. */
const WORKING_DAYS = [2, 3, 4, 5, 6];
const CREW_SIZE = 20;

interface SimulationOptions extends Pick<Setting, 'sabotage'> {
  /** Rounded up to a whole number of working weeks. */
  shifts: number;
  /** Fixes the rota, the taps and each phone's luck. The order in which concurrent calls land is left to chance. */
  seed: string;
  onWeek?: (report: Report) => void;
}

export interface Report {
  totals: Totals;
  losses: Losses;
  mishaps: Partial<Record<Mishap, number>>;
  /** Tracking that ran at the wrong time, and errors that the app reported. */
  faults: string[];
}

async function workWeek(
  setting: Setting,
  dice: Dice,
  week: { start: string; crewSize: number },
  report: Report,
): Promise<void> {
  const { server } = setting;
  server.clock.set(localToMs(week.start, '12:00', ZONE));
  const company = await server.company({ timezone: ZONE });
  const site = await company.addSite();
  const people = await Promise.all(
    Array.from({ length: week.crewSize }, (_, index) => company.hire(`Worker ${index}`)),
  );

  const startTime = dice.pick(['06:00', '09:00', '18:00', '22:00']);
  const rota = await Promise.all(
    WORKING_DAYS.map(async (offset) => {
      const day = planDay(dice, localToMs(addDays(week.start, offset), startTime, ZONE));
      const times = { start: toInstant(day.startMs), end: toInstant(day.endMs) };
      return { day, shift: await company.addShift(people, { siteId: site.id, ...times }) };
    }),
  );

  const crew = await Promise.all(
    people.map(async (person, index) => {
      const luck = dice.fork(index);
      const platform = luck.pick(['android', 'android', 'ios']);
      const clockErrorMs = luck.pick([0, 0, 0, -2 * HOUR_MS, 47 * MINUTE_MS]);
      const workdays = rota.map((planned) => ({
        ...planned,
        habit: luck.pick(HABITS),
        taps: [],
        fixesMs: [],
      }));
      const handset = await Handset.switchOn(server, { state: { platform, clockErrorMs, site } });
      return new Worker(setting, luck, person, handset, workdays);
    }),
  );

  const networks = crew.map(({ handset }) => handset.network);
  try {
    await Promise.all(crew.map((worker) => worker.recover()));
    for (const [index, { day }] of rota.entries()) {
      for (const [moment, atMs] of day.momentsMs.entries()) {
        await whenIdle(networks, () => server.clock.set(atMs));
        await Promise.all(crew.map((worker) => worker.liveMoment(index, moment)));
      }
    }
    await Promise.all(crew.map((worker) => worker.recover()));
    await Promise.all(
      crew.map((worker) => auditWeek(worker, { employer: company.admin, weekStart: week.start }, report)),
    );
    report.faults.push(...crew.flatMap(({ handset }) => handset.phone.state().crashes));
  } finally {
    await Promise.all(crew.map(({ handset }) => handset.switchOff()));
  }
}

/** Has crews work week after week with the real app against the real server, and audits each week. */
export async function simulate(server: TestServer, options: SimulationOptions): Promise<Report> {
  const report: Report = {
    totals: { shifts: 0, taps: 0, minutes: 0, points: 0 },
    losses: { ...NO_LOSSES },
    mishaps: {},
    faults: [],
  };
  const setting: Setting = {
    server,
    sabotage: options.sabotage,
    onMishap: (mishap) => (report.mishaps[mishap] = (report.mishaps[mishap] ?? 0) + 1),
    onFault: (fault) => report.faults.push(fault),
  };

  for (let week = 0; report.totals.shifts < options.shifts; week++) {
    const start = addDays(FIRST_WEEK, week * DAYS_PER_WEEK);
    const crewSize = Math.min(
      CREW_SIZE,
      Math.ceil((options.shifts - report.totals.shifts) / WORKING_DAYS.length),
    );
    await workWeek(setting, new Dice(options.seed).fork(week), { start, crewSize }, report);
    options.onWeek?.(report);
  }
  return report;
}

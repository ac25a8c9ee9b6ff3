import type { ClockEventType, Fix } from '@shiftlark/core/attendance/types';
import type { Shift } from '@shiftlark/core/rota/types';
import { SECOND_MS } from '@shiftlark/core/time/units';
import type { Outbox } from '../../app/outbox/outbox';
import { endSessions } from '../../backend/src/services/account/sessions';
import type { Person } from '../testing/company';
import type { TestServer } from '../testing/server';
import type { Dice } from './dice';
import type { Handset } from './handset';
import type { Call, Fate, Reach } from './network';
import { isInStint, tally, type Day, type Habit, type Tap } from './plan';

/** How long before each moment the system took the fixes that it delivers then. All are far enough apart to keep. */
const FIX_AGES_S = [200, 130, 65, 1];

export type Mishap =
  'lose_request' | 'lose_reply' | 'repeat' | 'offline' | 'portal' | 'kill' | 'expiry' | 'full_storage';

interface Workday {
  day: Day;
  shift: Shift;
  habit: Habit;
  /** The taps that the app showed as saved. */
  taps: Tap[];
  /** The times of the fixes that the app took in while it had room for them. */
  fixesMs: number[];
}

export interface Setting {
  server: TestServer;
  onMishap(mishap: Mishap): void;
  onFault(fault: string): void;
  /** Is given each outbox that the app opens. */
  sabotage?: (outbox: Outbox) => void;
}

/** Someone who works their shifts on a phone to which everything bad happens. */
export class Worker {
  private reach: Reach = 'online';
  private isCalm = true;
  private isExpired = false;
  private stepsToLive = Infinity;
  private onKilled = (): void => undefined;

  constructor(
    private readonly setting: Setting,
    private readonly dice: Dice,
    readonly person: Person,
    readonly handset: Handset,
    readonly workdays: Workday[],
  ) {
    const networkDice = dice.fork('network');
    handset.network.fateOf = (call) => this.fateOf(call, networkDice);
    handset.phone.onStep(() => {
      if (--this.stepsToLive > 0) return;
      this.stepsToLive = Infinity;
      setting.onMishap('kill');
      handset.kill();
      this.onKilled();
    });
  }

  private get nowMs(): number {
    return this.setting.server.clock.now().getTime();
  }

  private get phoneNowMs(): number {
    return this.nowMs + this.handset.phone.state().clockErrorMs;
  }

  private fateOf(call: Call, dice: Dice): Fate {
    if (this.isCalm || !dice.chance(call.method === 'GET' ? 0.05 : 0.3)) return 'pass';
    const fate = dice.pick(['lose_request', 'lose_reply', 'lose_reply', 'repeat']);
    this.setting.onMishap(fate);
    return fate;
  }

  /** A killed app finishes nothing, so this gives false as soon as it dies. */
  private survives(work: () => Promise<unknown>): Promise<boolean> {
    return new Promise((resolve, reject) => {
      this.onKilled = () => resolve(false);
      work().then(() => resolve(this.handset.isRunning), reject);
    });
  }

  private async openApp(): Promise<void> {
    while (!this.handset.isRunning) {
      if (!(await this.survives(() => this.handset.launch()))) continue;
      const session = this.handset.isRunning ? this.handset.runtime.auth.session() : null;
      if (session) this.setting.sabotage?.(session.outbox);
    }
  }

  /** Finds a good connection, signs in if the app asks for it, and lets the phone sync. */
  async recover(): Promise<void> {
    const { handset } = this;
    const { storageFull } = handset.phone.state();
    this.isCalm = true;
    this.stepsToLive = Infinity;
    handset.phone.set({ storageFull: false, onScreen: true });
    handset.setReach('online');
    await this.openApp();

    const { auth } = handset.runtime;
    while (this.isExpired && auth.session()) await handset.sync();
    if (!auth.session()) {
      await handset.signIn(this.person);
      this.setting.sabotage?.(handset.session.outbox);
    }
    await handset.sync();

    this.isExpired = false;
    this.isCalm = false;
    handset.setReach(this.reach);
    handset.phone.set({ storageFull });
  }

  private async meetMishaps(): Promise<void> {
    const { dice, handset, setting } = this;
    if (dice.chance(0.3)) {
      this.reach = dice.pick(['online', 'online', 'offline', 'offline', 'portal']);
      if (this.reach !== 'online') setting.onMishap(this.reach);
      handset.setReach(this.reach);
    }
    if (dice.chance(0.02)) {
      setting.onMishap('expiry');
      this.isExpired = true;
      await endSessions(setting.server.ctx, this.person.id);
    }
    const storageFull = dice.chance(0.08);
    if (storageFull) setting.onMishap('full_storage');
    handset.phone.set({ storageFull });
    this.stepsToLive = dice.chance(0.25) ? dice.between(1, 40) : Infinity;
  }

  /** The system hands over its last few fixes, whether or not the worker was on duty when it took them. */
  private async receiveFixes({ shift, fixesMs }: Workday): Promise<void> {
    const { phone } = this.handset;
    const { lat, lng } = shift.site;
    const agesMs = FIX_AGES_S.map((seconds) => seconds * SECOND_MS);
    const fixes = agesMs.map((ageMs): Fix => ({
      lat,
      lng,
      accuracyM: 15,
      mockDetected: false,
      atMs: this.phoneNowMs - ageMs,
    }));

    await this.openApp();
    const isDelivered = this.handset.isRunning && phone.state().routeRunning;
    const isTaken = isDelivered && (await this.survives(() => phone.deliverFixes(fixes)));
    if (isTaken && !phone.state().storageFull && !this.isExpired) {
      fixesMs.push(...agesMs.map((ageMs) => this.nowMs - ageMs));
    }
  }

  private appShows(type: ClockEventType): boolean {
    const stint = this.handset.session.work.duty()?.stint;
    if (type === 'in' || type === 'out') return (type === 'in') === (stint !== undefined);
    return (type === 'break_start') === (typeof stint?.breakStartMs === 'number');
  }

  /** After a crash the worker taps again only if the app does not show the tap. Told of no room, they make some. */
  private async tap({ shift, taps }: Workday, type: ClockEventType): Promise<void> {
    const { handset } = this;
    for (let hasTried = false, isSaved = false; !isSaved;) {
      await this.openApp();
      if (!handset.isRunning) continue;
      const shifts = handset.runtime.auth.session()?.work.store.getState().shifts;
      if (!shifts?.some(({ id }) => id === shift.id)) await this.recover();
      if (hasTried && this.appShows(type)) break;

      hasTried = true;
      isSaved = await this.survives(() => handset.clock(shift, type)).catch((error: unknown) => {
        if (!(error instanceof Error && error.name === 'NotSavedError')) throw error;
        handset.phone.set({ storageFull: false });
        return false;
      });
    }
    taps.push({ type, atMs: this.nowMs });
  }

  async liveMoment(dayIndex: number, moment: number): Promise<void> {
    const { handset } = this;
    const workday = this.workdays[dayIndex];
    if (!workday) return;
    await this.meetMishaps();
    await this.receiveFixes(workday);
    const type = workday.habit[moment];
    if (type) {
      handset.phone.set({ onScreen: true });
      await this.tap(workday, type);
    }

    const letSend = async (): Promise<void> => handset.runtime.auth.session()?.outbox.flush();
    if (handset.isRunning) await this.survives(letSend);
    this.stepsToLive = Infinity;
    await this.openApp();
    // The fake phone answers at once, so whatever the app had to ask of it is done by the next turn.
    await new Promise(setImmediate);

    const isOnDuty = isInStint(tally(workday.taps, workday.day), this.nowMs + 1);
    const isTracked = handset.phone.state().route !== null;
    if (isTracked && !isOnDuty) this.setting.onFault('The route was still being recorded off duty');
    if (!isTracked && isOnDuty && !this.isExpired)
      this.setting.onFault('The route was not being recorded on duty');
    handset.phone.set({ onScreen: false });
  }
}

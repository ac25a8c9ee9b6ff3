import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { DEVICE_TIME_HEADER } from '@shiftlark/core/http';
import type { Moment } from '@shiftlark/core/time/types';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { createRuntime, type Runtime } from '../../app/runtime';
import type { Session } from '../../app/store/session';
import { getFix } from '../../app/tracking/fix';
import { createFakePhone, type FakePhone, type FakePhoneOptions } from '../stand-ins/phone';
import type { TestServer } from '../testing/server';
import { startNetwork, whenIdle, type Network, type Reach } from './network';

const TIMEOUT_MS = 15 * SECOND_MS;

type Options = Omit<FakePhoneOptions, 'serverUrl' | 'clock'>;

/** The real app without its screens, on a fake phone, behind a network of its own. */
export class Handset {
  private running: Runtime | null = null;

  private constructor(
    private readonly server: Pick<TestServer, 'inbox' | 'clock'>,
    readonly phone: FakePhone,
    readonly network: Network,
  ) {}

  static async switchOn(
    server: Pick<TestServer, 'url' | 'clock' | 'inbox'>,
    options: Options = {},
  ): Promise<Handset> {
    const network = await startNetwork(server.url);
    const phone = createFakePhone({
      ...options,
      serverUrl: network.url,
      clock: () => server.clock.now().getTime(),
    });
    // Hours pass here in an instant, and a call that was on its way all that time would long have timed out.
    network.hasTimedOut = ({ headers }) => {
      const phoneNowMs = server.clock.now().getTime() + phone.state().clockErrorMs;
      return Math.abs(phoneNowMs - Date.parse(String(headers[DEVICE_TIME_HEADER]))) > TIMEOUT_MS;
    };
    phone.grantAll();
    phone.set(options.state ?? {});
    const handset = new Handset(server, phone, network);
    await handset.launch();
    return handset;
  }

  get isRunning(): boolean {
    return this.running !== null;
  }

  get runtime(): Runtime {
    if (!this.running) throw new Error('The app is not running');
    return this.running;
  }

  get session(): Session {
    const session = this.runtime.auth.session();
    if (!session) throw new Error('Nobody is signed in');
    return session;
  }

  /** Starts the app cold, after killing it if it is running. */
  launch(): Promise<void> {
    this.kill();
    this.running = createRuntime(this.phone.launch());
    return this.running.ready;
  }

  kill(): void {
    this.phone.kill();
    this.running?.stop();
    this.running = null;
  }

  setReach(reach: Reach): void {
    this.network.setReach(reach);
    this.phone.set({ signal: reach !== 'offline' });
  }

  /** Moves the time on while the server is idle, since no real request takes hours to arrive. */
  async waitUntil(moment: Moment): Promise<void> {
    await whenIdle([this.network], () => this.server.clock.set(moment));
  }

  async signIn({ email }: { email: string }): Promise<void> {
    const { challengeId } = await this.runtime.auth.lookUp({ email });
    const code = this.server.inbox.messagesTo(email)[0]?.code;
    if (!challengeId || !code) throw new Error(`No code was sent to ${email}`);
    await this.runtime.auth.verify({ challengeId, code });
  }

  /** Goes through the clock flow on a shift that the phone knows, and gives the event's id. */
  async clock({ id }: { id: string }, type: ClockEventType, overrideReason?: string): Promise<string> {
    const { work, device } = this.session;
    const shift = work.store.getState().shifts.find((known) => known.id === id);
    if (!shift) throw new Error('The shift is not on the phone');
    return work.clock({ shift, type, tappedAtMs: device.now(), fix: await getFix(device), overrideReason });
  }

  /** Resolves once everything queued has had its try, and the phone has fetched what it can. */
  async sync(): Promise<void> {
    const { outbox, sync } = this.session;
    await outbox.flush();
    await sync.resync();
  }

  switchOff(): Promise<void> {
    this.kill();
    return this.network.stop();
  }
}

import { randomBytes, randomUUID } from 'node:crypto';
import type { Account, User } from '@shiftlark/core/account/types';
import type { ClockEvent, ClockEventType } from '@shiftlark/core/attendance/types';
import type { Shift, Site } from '@shiftlark/core/rota/types';
import type { Context } from '../../backend/src/context';
import { openSession } from '../../backend/src/services/account/sessions';
import { createWorkspace } from '../../backend/src/services/account/workspaces';
import { Client, succeed, type Reply } from './client';
import type { StoryClock } from './clock';

type Fields = Record<string, unknown>;

export interface Stage {
  url: string;
  ctx: Context;
  clock: StoryClock;
}

/** Someone who is signed in. */
export class Person extends Client {
  readonly id: string;
  readonly email: string;

  constructor(
    private readonly stage: Stage,
    override readonly token: string,
    readonly user: User,
  ) {
    super(stage.url, token);
    this.id = user.id;
    this.email = user.email;
  }

  static async signIn(stage: Stage, userId: string): Promise<Person> {
    const token = await openSession(stage.ctx, userId);
    const { user } = await succeed(new Client(stage.url, token).get<Account>('/me'));
    return new Person(stage, token, user);
  }

  /** Taps the clock button now, standing on the site, unless `changes` says otherwise. */
  clock(
    shift: Pick<Shift, 'id' | 'site'>,
    type: ClockEventType,
    changes: Fields = {},
  ): Promise<Reply<ClockEvent>> {
    return this.post('/clock-events', {
      id: randomUUID(),
      shiftId: shift.id,
      type,
      deviceAt: this.stage.clock.now().toISOString(),
      lat: shift.site.lat,
      lng: shift.site.lng,
      accuracyM: 10,
      mockDetected: false,
      ...changes,
    });
  }
}

export type CompanyDetails = Partial<Parameters<typeof createWorkspace>[1]>;

/** A workspace that is filled through the employer's routes, as its administrator would fill it. */
export interface Company {
  id: string;
  code: string;
  name: string;
  admin: Person;
  /** `fields` are those of `POST /employer/people`. */
  hire(fullName: string, fields?: Fields): Promise<Person>;
  /** `fields` are those of `POST /employer/sites`. */
  addSite(fields?: Fields): Promise<Site>;
  /** Unless `fields` say otherwise: eight hours from ten minutes hence, at the company's usual site. */
  addShift(crew: { id: string }[], fields?: Fields): Promise<Shift>;
}

export const USUAL_SITE = {
  name: 'Harbour House',
  address: '12 Quay Street, Manchester',
  lat: 53.4794,
  lng: -2.2525,
  radiusM: 150,
};

export async function foundCompany(stage: Stage, details: CompanyDetails = {}): Promise<Company> {
  const { code = `C${randomBytes(4).toString('hex').toUpperCase()}`, name = 'Brightwell Cleaning' } = details;
  const domain = `${code.toLowerCase()}.example`;
  const { workspaceId, adminId } = await createWorkspace(stage.ctx, {
    timezone: 'Europe/London',
    adminName: 'Helen Marsh',
    adminEmail: `helen@${domain}`,
    ...details,
    code,
    name,
  });
  const admin = await Person.signIn(stage, adminId);
  const addSite = (fields: Fields = {}): Promise<Site> =>
    succeed(admin.post('/employer/sites', { ...USUAL_SITE, ...fields }));
  let usualSite: Promise<Site> | undefined;
  let hired = 0;

  return {
    id: workspaceId,
    code,
    name,
    admin,
    addSite,
    async hire(fullName, fields = {}) {
      const [firstName, ...rest] = fullName.split(' ');
      const person = {
        firstName,
        lastName: rest.join(' ') || 'Smith',
        email: `person${++hired}@${domain}`,
        role: 'operative',
      };
      const user = await succeed(admin.post<User>('/employer/people', { ...person, ...fields }));
      return new Person(stage, await openSession(stage.ctx, user.id), user);
    },
    async addShift(crew, fields = {}) {
      const shift = {
        siteId: fields.siteId ?? (await (usualSite ??= addSite())).id,
        assigneeIds: crew.map(({ id }) => id),
        start: stage.clock.inMinutes(10),
        end: stage.clock.inMinutes(490),
      };
      return succeed(admin.post('/employer/shifts', { ...shift, ...fields }));
    },
  };
}

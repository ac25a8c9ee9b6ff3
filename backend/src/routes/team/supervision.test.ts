import type { Page } from '@shiftlark/core/http';
import type { ReviewedShift, TeamMemberStatus } from '@shiftlark/core/team/types';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Person } from '../../../../dev/testing/company';
import { sendPhoto } from '../../../../dev/testing/photos';
import { startTestServer } from '../../../../dev/testing/server';

const server = await startTestServer();
afterAll(() => server.stop());

const at = (time: string, day = '09') => `2027-06-${day}T${time}:00.000Z`;
const statusFor = async (person: Person) =>
  (await succeed(person.get<Page<TeamMemberStatus>>('/team/status'))).items;

async function danasTeam() {
  server.clock.set(at('09:00'));
  const company = await server.company();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  return { company, dana, join: (name: string) => company.hire(name, { supervisorId: dana.id }) };
}

test('Dana sees who is late or flagged first, then who is where and since when, and no coordinates', async () => {
  const { company, dana, join } = await danasTeam();
  const amara = await join('Amara Okafor');
  const ben = await join('Ben Ito');
  const yusuf = await join('Yusuf Kaya');
  const outsider = await company.hire('Otto Berg');
  await join('Abel Cruz');
  const shift = await company.addShift([amara, ben, yusuf, await join('Zofia Nowak'), outsider], {
    start: at('09:00'),
    end: at('17:00'),
  });
  await company.addShift([await join('Carla Reis')], { start: at('14:00'), end: at('18:00') });
  for (const person of [amara, ben, outsider]) await succeed(person.clock(shift, 'in'));
  await succeed(yusuf.clock(shift, 'in', { lat: 53.5, overrideReason: 'Parking the van' }));
  server.clock.set(at('09:20'));
  await succeed(ben.clock(shift, 'break_start'));

  const team = await statusFor(dana);
  expect(team).toMatchObject([
    {
      displayName: 'Zofia Nowak',
      clockedIn: false,
      site: null,
      concerns: ['late'],
      due: { start: at('09:00') },
    },
    { displayName: 'Yusuf Kaya', clockedIn: true, concerns: ['unverified'] },
    { displayName: 'Amara Okafor', clockedIn: true, site: { name: 'Harbour House' }, since: at('09:00') },
    { displayName: 'Ben Ito', clockedIn: true, onBreak: true, since: at('09:20') },
    { displayName: 'Carla Reis', concerns: [], due: { start: at('14:00') } },
    { displayName: 'Abel Cruz', concerns: [], due: null },
  ]);
  expect(JSON.stringify(team)).not.toMatch(/"lat"|"lng"/);
  expect(await statusFor(amara)).toEqual([]);
});

test('a forgotten clock-out and a missed shift stay flagged for the evening', async () => {
  const { company, dana, join } = await danasTeam();
  const amara = await join('Amara Okafor');
  const shift = await company.addShift([amara, await join('Ben Ito')], {
    start: at('09:00'),
    end: at('12:00'),
  });
  await succeed(amara.clock(shift, 'in'));

  server.clock.set(at('16:01'));
  expect(await statusFor(dana)).toMatchObject([
    { displayName: 'Ben Ito', concerns: ['missed'] },
    { displayName: 'Amara Okafor', clockedIn: false, concerns: ['automatic'] },
  ]);
  server.clock.set(at('09:00', '10'));
  expect(await statusFor(dana)).toMatchObject([{ concerns: [] }, { concerns: [] }]);
});

test('Dana reviews Amara’s shifts of today and earlier, with tasks and photos', async () => {
  const { company, dana, join } = await danasTeam();
  const amara = await join('Amara Okafor');
  const onDay = (day: string) =>
    company.addShift([amara], { start: at('09:00', day), end: at('12:00', day), tasks: [{ title: 'Mop' }] });
  const [yesterday, today] = [await onDay('08'), await onDay('09'), await onDay('10')];
  await succeed(amara.clock(today, 'in'));
  await succeed(sendPhoto(amara, { shiftId: today.id, kind: 'after' }));

  const path = `/team/members/${amara.id}/shifts?limit=1`;
  const first = await succeed(dana.get<Page<ReviewedShift>>(path));
  expect(first.items).toMatchObject([
    { id: today.id, status: 'in_progress', tasks: [{ title: 'Mop' }], photos: [{ kind: 'after' }] },
  ]);
  expect((await dana.get(`${path}&cursor=${first.nextCursor}`)).body).toMatchObject({
    items: [{ id: yesterday.id, status: 'missed', photos: [] }],
    nextCursor: null,
  });
  for (const person of [await join('Ben Ito'), (await server.company()).admin]) {
    expect((await person.get(path)).status).toBe(404);
  }
});

import { expect, test } from 'vitest';
import { createAnnouncer, type Batch } from './announcer';

test('a rush of clock-ins is one batch, in which the office hears once and each worker of themselves', () => {
  const batches: Batch[] = [];
  const live = createAnnouncer((batch) => batches.push(batch));
  for (let worker = 0; worker < 500; worker += 1) {
    live.changed({ users: [`worker${worker}`, null], adminsOf: 'firm' }, 'attendance', `worker${worker}`);
  }
  live.flush();
  live.flush();

  const heardIn = (room: string) =>
    batches.flatMap(({ changes }) => changes.filter(({ rooms }) => rooms.includes(room)));
  expect(batches).toHaveLength(1);
  expect(heardIn('a:firm')).toMatchObject([{ resource: 'attendance', id: null }]);
  expect(heardIn('u:worker7')).toMatchObject([{ resource: 'attendance', id: 'worker7' }]);
});

import { randomUUID } from 'node:crypto';
import type { Shift } from '@shiftlark/core/rota/types';
import { directThreadId } from '@shiftlark/core/team/threads';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { toMs } from '@shiftlark/core/time/zone';
import { succeed } from '../testing/client';
import type { Person } from '../testing/company';
import { named, type Demo } from './demo';
import { SITES } from './firm';
import { drawKitchen, type PictureKind } from './pictures';

const PHOTOGRAPHED_SHIFTS = 3;

async function photograph(
  { worker, clock }: Demo,
  shift: Shift,
  kind: PictureKind,
  caption: string,
): Promise<string> {
  const id = randomUUID();
  const fields = { id, shiftId: shift.id, kind, caption, takenAt: clock.inMinutes(0) };
  await succeed(worker.upload('/photos', fields, { content: await drawKitchen(kind), name: 'photo.jpg' }));
  return id;
}

async function reportLeak(demo: Demo, shift: Shift): Promise<void> {
  await succeed(
    demo.worker.post('/issues', {
      id: randomUUID(),
      shiftId: shift.id,
      category: 'damage',
      description: 'The pipe under the second-floor kitchen sink is leaking. I have put a bucket under it.',
      photoIds: [await photograph(demo, shift, 'issue', 'Leak under the sink')],
      deviceAt: demo.clock.inMinutes(0),
    }),
  );
}

/** Without a recipient, the message goes to the team's thread. */
async function say(demo: Demo, sender: Person, text: string, recipient?: Person): Promise<void> {
  demo.clock.advance(3 * MINUTE_MS);
  const threadId = recipient ? directThreadId(sender.id, recipient.id) : demo.supervisor.id;
  const message = { id: randomUUID(), threadId, recipientId: recipient?.id, text };
  await succeed(sender.post('/messages', { ...message, deviceAt: demo.clock.inMinutes(0) }));
}

/** Adds photos to the worker's latest shifts, an open issue, and some talk. */
export async function addTeamwork(demo: Demo, shifts: Shift[]): Promise<void> {
  const { worker, supervisor } = demo;
  const latest = shifts
    .filter(({ site, status }) => site.name === SITES.harbour.name && status === 'missed')
    .slice(-PHOTOGRAPHED_SHIFTS);
  for (const shift of latest) {
    demo.clock.set(toMs(shift.start) + 20 * MINUTE_MS);
    await photograph(demo, shift, 'before', 'Second-floor kitchen');
    demo.clock.set(toMs(shift.end) - 30 * MINUTE_MS);
    await photograph(demo, shift, 'after', 'Kitchen done');
    if (shift === latest.at(-1)) await reportLeak(demo, shift);
  }
  await say(demo, supervisor, 'Thanks, Amara. I will ring the building manager.', worker);
  await say(
    demo,
    supervisor,
    'New mop heads and gloves are in the store at Cotton Mill. Take what your site needs.',
  );
  await say(demo, named(demo, 'Ioana'), 'Thank you! The clinic needs two boxes of gloves.');
  await say(demo, named(demo, 'João'), 'I can drop them off tomorrow 👍');
}

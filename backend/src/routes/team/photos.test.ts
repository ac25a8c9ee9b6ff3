import { createCipheriv, randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS } from '@shiftlark/core/limits';
import type { ShiftPhotos } from '@shiftlark/core/team/types';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import { listenAs } from '../../../../dev/testing/live';
import { claimingSize, plainPicture, sendPhoto } from '../../../../dev/testing/photos';
import { startTestServer } from '../../../../dev/testing/server';

const server = await startTestServer();
afterAll(() => server.stop());

async function crewOnShift() {
  server.clock.set('2027-06-09T09:00:00Z');
  const company = await server.company();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id });
  const ben = await company.hire('Ben Ito');
  const shift = await company.addShift([amara, ben]);
  const folder = path.join(server.ctx.settings.filesDir, company.id);
  return {
    company,
    dana,
    amara,
    ben,
    shift,
    folder,
    shiftId: shift.id,
    album: () => succeed(amara.get<ShiftPhotos>(`/shifts/${shift.id}/photos`)),
    async filesOnDisk() {
      const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => []);
      return entries.filter((entry) => entry.isFile()).length;
    },
    async roundTrip(content: Buffer, size = 'file') {
      const photo = await succeed(sendPhoto(amara, { shiftId: shift.id }, content));
      return (await amara.get(`/photos/${photo.id}/${size}`)).bytes;
    },
  };
}

/** The same speckle every time, which no encoder can shrink. */
function noise(side: number) {
  const pixels = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(side * side * 3),
  );
  return sharp(pixels, { raw: { width: side, height: side, channels: 3 } });
}

async function brightnessAt(image: Buffer, left: number, top: number) {
  return (await sharp(image).extract({ left, top, width: 1, height: 1 }).greyscale().raw().toBuffer())[0];
}

test('a large photo taken sideways is stored upright at 2048 px, without its location', async () => {
  const { roundTrip } = await crewOnShift();
  const whiteOnTheLeft = await plainPicture(2000, 1500, 'black')
    .extend({ left: 1000, background: 'white' })
    .jpeg()
    .toBuffer();
  const sideways = sharp(whiteOnTheLeft)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 28/1 46/1' } });

  const stored = await roundTrip(await sideways.toBuffer());
  const { format, width, height, exif } = await sharp(stored).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1024, height: 2048 });
  expect(await brightnessAt(stored, 500, 100)).toBeGreaterThan(250);
  expect(await brightnessAt(stored, 500, 1900)).toBeLessThan(5);
});

test('a small transparent PNG keeps its size and is put on white', async () => {
  const { roundTrip } = await crewOnShift();
  const stored = await roundTrip(await plainPicture(120, 80, 'black').ensureAlpha(0).png().toBuffer());
  expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 120, height: 80 });
  expect(await brightnessAt(stored, 60, 40)).toBe(255);
});

test('twenty thumbnails of the busiest picture weigh under 600 KB', async () => {
  const { roundTrip } = await crewOnShift();
  const thumbnail = await roundTrip(await noise(320).png().toBuffer(), 'thumbnail');
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 320, height: 320 });
  expect(thumbnail.length * 20).toBeLessThan(600_000);
});

test('a file that is no photo is refused with its cause, and leaves nothing behind', async () => {
  const { amara, shiftId, album, filesOnDisk } = await crewOnShift();
  const half = (whole: Buffer) => whole.subarray(0, whole.length / 2);

  const cases: [Buffer, number, string][] = [
    [Buffer.alloc(0), 422, 'empty_file'],
    [Buffer.from('%PDF-1.7 a payslip'), 422, 'not_an_image'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422, 'not_an_image'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 422, 'heic_not_supported'],
    [half(await noise(200).jpeg().toBuffer()), 422, 'damaged_image'],
    [half(await noise(200).jpeg({ progressive: true }).toBuffer()), 422, 'damaged_image'],
    [half(await noise(200).png().toBuffer()), 422, 'damaged_image'],
    [await claimingSize(7100, 7100), 413, 'too_large'],
    [await claimingSize(8000, 6000, { progressive: true, chromaSubsampling: '4:4:4' }), 413, 'too_large'],
    [Buffer.alloc(LIMITS.photoBytes + 1), 413, 'too_large'],
  ];
  for (const [content, status, code] of cases) {
    const reply = await sendPhoto(amara, { shiftId }, content);
    expect([reply.status, reply.body]).toMatchObject([status, { error: { code } }]);
  }
  expect((await album()).items).toEqual([]);
  expect(await filesOnDisk()).toBe(0);
});

test('a disk that cannot be written is an error to retry, and the retry stores the photo', async () => {
  const { amara, shiftId, album, folder } = await crewOnShift();
  const fields = { id: randomUUID(), shiftId };
  await writeFile(folder, 'A file where the company’s folder belongs.');
  expect((await sendPhoto(amara, fields)).status).toBe(503);
  expect((await album()).items).toEqual([]);

  await rm(folder);
  expect((await sendPhoto(amara, fields)).status).toBe(201);
});

test('a crew that uploads at once gets exactly 20 photos in, and deleting one makes room', async () => {
  const { amara, ben, shiftId, album, filesOnDisk } = await crewOnShift();
  const kinds = ['before', 'after', 'issue'];
  const replies = await Promise.all(
    Array.from({ length: 30 }, (_, at) => sendPhoto(at % 2 ? amara : ben, { shiftId, kind: kinds[at % 3]! })),
  );
  const refused = replies
    .filter(({ status }) => status !== 201)
    .map(({ status, body }) => ({ status, body }));
  expect(refused).toMatchObject(Array(10).fill({ status: 409, body: { error: { code: 'photo_limit' } } }));
  expect(await filesOnDisk()).toBe(40);

  const hers = (await album()).items.find(({ userId }) => userId === amara.id)!;
  expect((await sendPhoto(amara, { shiftId, id: hers.id })).status).toBe(200);
  await succeed(amara.delete(`/photos/${hers.id}`));
  expect((await sendPhoto(ben, { shiftId })).status).toBe(201);
});

test('an upload sent three times is one photo, and stays deleted when it is sent again', async () => {
  const { amara, shiftId, album, filesOnDisk } = await crewOnShift();
  const fields = { id: randomUUID(), shiftId, caption: 'Kuchnia 🧽 <b>مطبخ</b>' };
  const replies = await Promise.all([1, 2, 3].map(() => sendPhoto(amara, fields)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect((await album()).items).toMatchObject([{ ...fields, authorName: 'Amara Okafor' }]);

  expect((await amara.delete(`/photos/${fields.id}`)).status).toBe(204);
  expect((await amara.delete(`/photos/${fields.id}`)).status).toBe(204);
  expect(await sendPhoto(amara, fields)).toMatchObject({ status: 200, body: { id: fields.id } });
  expect((await album()).items).toEqual([]);
  expect((await amara.get(`/photos/${fields.id}/file`)).status).toBe(404);
  expect(await filesOnDisk()).toBe(0);
});

test('the crew, their supervisor and the office see a photo, and only its author deletes it', async () => {
  const { company, dana, amara, ben, shiftId } = await crewOnShift();
  const heard = await listenAs(dana);
  const { id } = await succeed(sendPhoto(amara, { shiftId }));
  await expect.poll(() => heard.changes).toContainEqual({ resource: 'photos', id: shiftId });
  heard.socket.close();

  const paths = [`/photos/${id}/file`, `/photos/${id}/thumbnail`, `/shifts/${shiftId}/photos`];
  for (const person of [ben, dana, company.admin]) {
    for (const address of paths) expect((await person.get(address)).status).toBe(200);
    expect((await person.delete(`/photos/${id}`)).status).toBe(404);
  }
  for (const person of [
    await company.hire('Omar Aziz', { role: 'supervisor' }),
    (await server.company()).admin,
  ]) {
    for (const address of paths) expect((await person.get(address)).status).toBe(404);
    expect((await sendPhoto(person, { shiftId })).status).toBe(404);
    expect((await sendPhoto(person, { shiftId, id })).status).toBe(404);
  }
});

test('a photo taken offline still arrives after the shift was given to someone else', async () => {
  const { company, amara, ben, shiftId } = await crewOnShift();
  await succeed(company.admin.patch(`/employer/shifts/${shiftId}`, { assigneeIds: [ben.id] }));
  const his = await succeed(sendPhoto(ben, { shiftId }));
  expect((await sendPhoto(amara, { shiftId })).status).toBe(201);
  expect((await amara.get(`/photos/${his.id}/file`)).status).toBe(404);
});

test('approving a crewmate’s timesheet keeps the shift’s photos from being deleted', async () => {
  const { company, amara, ben, shift, shiftId, album } = await crewOnShift();
  const { id } = await succeed(sendPhoto(amara, { shiftId }));
  await succeed(ben.clock(shift, 'in'));
  server.clock.set(shift.end);
  await succeed(ben.clock(shift, 'out'));
  expect((await album()).locked).toBe(false);

  await succeed(
    company.admin.post('/employer/timesheets/approve', { weekStart: '2027-06-07', userIds: [ben.id] }),
  );
  expect(await amara.delete(`/photos/${id}`)).toMatchObject({
    status: 409,
    body: { error: { code: 'timesheet_approved' } },
  });
  expect(await album()).toMatchObject({ locked: true, items: [{ id }] });
});

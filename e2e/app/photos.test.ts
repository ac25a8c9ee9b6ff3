import type { Timesheet } from '@shiftlark/core/attendance/timesheet-types';
import type { ShiftPhotos } from '@shiftlark/core/team/types';
import { succeed } from '../../dev/testing/client';
import { plainPicture, sendPhoto } from '../../dev/testing/photos';
import { shoot } from '../support/camera';
import { buttonWith } from '../support/phone';
import { setPhone } from '../support/scene';
import { expect, test } from '../support/test';

test('Check 7, offline sync: a clock-in and two photos outlive a kill, and arrive with the signal', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const shift = await company.addShift([amara]);
  const phone = await scene.phone(amara, { position: shift.site });
  await buttonWith(phone, 'Quay Street').click();

  await setPhone(phone, { signal: false });
  await buttonWith(phone, 'Clock in').click();
  await buttonWith(phone, 'Done').click();
  await buttonWith(phone, 'Take photo').click();
  await shoot(phone, 'Before', plainPicture(2560, 1280));
  await phone.getByRole('textbox', { name: 'Caption' }).fill('Kitchen floor');
  await buttonWith(phone, 'Save photo').click();
  await buttonWith(phone, 'Take photo').click();
  await shoot(phone, 'After');
  await buttonWith(phone, 'Save photo').click();
  await expect(buttonWith(phone, 'photo, Queued')).toHaveCount(2);

  await phone.evaluate(() => window.phone.emptyCache());
  await phone.reload();
  await buttonWith(phone, 'Quay Street').click();
  await expect(buttonWith(phone, 'photo, Queued')).toHaveCount(2);
  await scene.pass(30);
  await setPhone(phone, { signal: true });
  await expect(buttonWith(phone, 'photo, Uploaded')).toHaveCount(2);

  const { clockEvents } = await succeed(amara.get<Timesheet>('/timesheets/2027-06-07'));
  expect(clockEvents).toMatchObject([
    { deviceAt: expect.stringContaining('T09:0'), at: expect.stringContaining('T09:3') },
  ]);
  expect((await succeed(amara.get<ShiftPhotos>(`/shifts/${shift.id}/photos`))).items).toMatchObject([
    { kind: 'before', caption: 'Kitchen floor', width: 2048, height: 1024 },
    { kind: 'after', caption: null, width: 640, height: 480 },
  ]);
});

test('Check 8, photo limit: at 20 the camera button is off and says why, until one is deleted', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const { id: shiftId } = await company.addShift([amara]);
  await Promise.all(Array.from({ length: 20 }, () => succeed(sendPhoto(amara, { shiftId }))));
  const phone = await scene.phone(amara);
  await buttonWith(phone, 'Quay Street').click();
  await expect(buttonWith(phone, 'Take photo')).toBeDisabled();
  await expect(phone.getByText('This shift has reached its limit of 20 photos.')).toBeVisible();

  await buttonWith(phone, 'See all photos').click();
  await buttonWith(phone, 'Before photo').first().click();
  await buttonWith(phone, 'Delete photo').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Delete photo' }).click();
  await expect(buttonWith(phone, 'Before photo')).toHaveCount(19);
  await expect(buttonWith(phone, 'Take photo')).toBeEnabled();
});

test('a denied camera is explained, and an upload that keeps failing waits for a tap', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const shift = await company.addShift([amara]);
  const phone = await scene.phone(amara, { position: shift.site, permissions: { camera: 'denied' } });
  await buttonWith(phone, 'Quay Street').click();
  await expect(buttonWith(phone, 'Take photo')).toBeDisabled();
  await buttonWith(phone, 'not allowed to use the camera').click();
  await setPhone(phone, { onScreen: false, permissions: { camera: 'granted' } });
  await setPhone(phone, { onScreen: true });

  await phone.route(`${amara.url}/photos`, (upload) => upload.abort());
  await buttonWith(phone, 'Take photo').click();
  await shoot(phone, 'After');
  await buttonWith(phone, 'Save photo').click();
  await buttonWith(phone, 'After photo').waitFor();
  await expect(async () => {
    await scene.pass(0.2);
    expect(await buttonWith(phone, 'Tap to retry').count()).toBe(1);
  }).toPass({ intervals: [200] });

  await phone.unrouteAll();
  await buttonWith(phone, 'Tap to retry').click();
  await expect(buttonWith(phone, 'After photo, Uploaded')).toBeVisible();
});

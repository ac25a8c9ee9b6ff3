import { expect, test } from 'vitest';
import { createFakePhone } from '../../dev/stand-ins/phone';
import { foldersOf } from '../store/records';
import { captureShot, recoverCapture, type CameraOrigin } from './capture';

const halfWrittenReport: CameraOrigin = {
  screen: 'ReportIssue',
  params: { shiftId: 'tonight', form: { category: 'damage', description: 'The tap' } },
};

function amarasPhone() {
  const phone = createFakePhone({ serverUrl: 'http://127.0.0.1' });
  phone.grantAll();
  function openApp(userId = 'amara') {
    const device = phone.launch();
    return { device, clock: device, folder: foldersOf(userId) };
  }
  return { phone, openApp };
}

test('a 12-megapixel picture is compressed to 2048 px, and is not offered again at the next start', async () => {
  const { openApp } = amarasPhone();
  expect(await captureShot(openApp(), halfWrittenReport)).toMatchObject({ width: 2048, height: 1536 });
  expect(await recoverCapture(openApp())).toBeNull();
});

test('Amara gets her report and her photo back after Android destroys the app behind the camera', async () => {
  const { phone, openApp } = amarasPhone();
  await new Promise<void>((destroyed) => {
    phone.onStep((step) => {
      if (step === 'after camera.capture') destroyed(phone.kill());
    });
    void captureShot(openApp(), halfWrittenReport);
  });

  expect(await recoverCapture(openApp('ben'))).toBeNull();
  expect(await recoverCapture(openApp())).toMatchObject({ origin: halfWrittenReport, shot: { width: 2048 } });
  expect(await recoverCapture(openApp())).toBeNull();
});

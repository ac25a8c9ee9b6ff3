import type { Page } from '@playwright/test';
import { plainPicture } from '../../dev/testing/photos';

/** Taps the button that opens the camera, and takes a picture with it. */
export async function shoot(phone: Page, button: string, picture = plainPicture(640, 480)): Promise<void> {
  const camera = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: button, exact: true }).click();
  const buffer = await picture.jpeg().toBuffer();
  await (await camera).setFiles({ name: 'shot.jpg', mimeType: 'image/jpeg', buffer });
}

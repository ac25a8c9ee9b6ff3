import type { Locator, Page } from '@playwright/test';

/** A drawer or a dialog comes after whatever it covers, so the last button of a name is the one in front. */
export function frontButton(office: Page, name: string): Locator {
  return office.getByRole('button', { name, exact: true }).last();
}

export function press(office: Page, name: string): Promise<void> {
  return frontButton(office, name).click();
}

/** Waits for the dialog, since the button that opened it often has the same name as its own. */
export function answer(office: Page, question: string, name: string): Promise<void> {
  return office.getByRole('dialog', { name: question }).getByRole('button', { name }).click();
}

export function fileOf(
  name: string,
  content: string | Buffer,
): { name: string; mimeType: string; buffer: Buffer } {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function chooseFile(office: Page, name: string, content: string | Buffer): Promise<void> {
  return office.locator('input[type=file]').setInputFiles(fileOf(name, content));
}

import { expect, test } from 'vitest';
import { readSettings } from './settings';

const ENOUGH = {
  DATABASE_URL: 'postgres://db.example/shiftlark',
  PORT: '8080',
  PUBLIC_URL: 'https://shifts.example/',
  SMTP_URL: 'smtp://mail.example:587',
  MAIL_FROM: 'Shiftlark <shifts@example.com>',
  FILES_DIR: '/var/lib/shiftlark',
};

test('six settings are enough to start', () => {
  expect(readSettings(ENOUGH)).toMatchObject({
    port: 8080,
    publicUrl: 'https://shifts.example',
    corsOrigins: [],
  });
});

test.each(Object.keys(ENOUGH))('without %s, one line names it', (name) => {
  expect(() => readSettings({ ...ENOUGH, [name]: ' ' })).toThrow(new RegExp(`^${name} is not set.*$`));
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@db.example'],
  ['PORT', '80000'],
  ['PUBLIC_URL', 'shifts.example'],
  ['SMTP_URL', 'https://user:secret@mail.example'],
  ['MAIL_FROM', 'Shiftlark'],
  ['DATABASE_POOL_SIZE', 'many'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', '*'],
])('a wrong %s is named, and its value is not repeated', (name, value) => {
  expect(() => readSettings({ ...ENOUGH, [name]: value })).toThrow(
    new RegExp(`^${name} is wrong(?!.*secret)`),
  );
});

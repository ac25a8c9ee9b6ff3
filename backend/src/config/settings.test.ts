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

test.each([
  ['DATABASE_URL', 'postgres://user@/shiftlark?host=/run/postgresql'],
  ['DATABASE_URL', 'postgres://db.example/shiftlark?user=shifts@firm'],
  ['SMTP_URL', 'smtps://shifts@firm.example:12%2Fab@mail.example'],
])('%s may be %s', (name, value) => {
  expect(Object.values(readSettings({ ...ENOUGH, [name]: value }))).toContain(value);
});

test.each(Object.keys(ENOUGH))('without %s, one line names it', (name) => {
  expect(() => readSettings({ ...ENOUGH, [name]: ' ' })).toThrow(new RegExp(`^${name} is not set.*$`));
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@db.example'],
  ['DATABASE_URL', 'postgres://user:p@secret/1@db.example/shiftlark'],
  ['PORT', '80000'],
  ['PUBLIC_URL', 'shifts.example'],
  ['PUBLIC_URL', 'https://shifts.example/console'],
  ['SMTP_URL', 'smtp://user:12/secret@mail.example'],
  ['SMTP_URL', 'smtp://shifts@firm.example:#secret@mail.example'],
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

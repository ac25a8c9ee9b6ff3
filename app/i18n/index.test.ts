import { expect, test } from 'vitest';
import { createI18n, pickLanguage } from '.';

test('the app speaks the first of the phone’s languages that it knows, and otherwise English', () => {
  expect(pickLanguage(['uk-UA', 'pl-PL', 'en-GB'])).toBe('pl');
  expect(pickLanguage(['PT-br'])).toBe('pt');
  expect(pickLanguage(['so-SO'])).toBe('en');
  expect(pickLanguage([])).toBe('en');
});

test('words are ready at once, with their plurals, and a site’s name comes through as it was typed', () => {
  const { t } = createI18n('en');
  expect(t('unsent.queued', { count: 1 })).toBe('1 item is waiting to be sent');
  expect(t('unsent.queued', { count: 2 })).toBe('2 items are waiting to be sent');
  const site = 'Mills & Sons <East> $t(common.back)';
  expect(t('clock.override.cause.outside_site', { distance: '2 km', site })).toBe(
    `You are 2 km from ${site}.`,
  );
});

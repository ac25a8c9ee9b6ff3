import { expect, test } from 'vitest';
import { mapsLink } from './maps-link';

test('Navigate hands over the exact point, whatever the site is called', () => {
  const place = { lat: 51.4779, lng: 1e-7, name: 'Tea & Co (rear) #2' };
  expect(mapsLink('android', place)).toBe(
    'geo:51.477900,0.000000?q=51.477900,0.000000(Tea%20%26%20Co%20rear%20%232)',
  );
  expect(mapsLink('ios', place)).toBe('https://maps.apple.com/?daddr=51.477900,0.000000');
});

import { expect, test } from 'vitest';
import { parseCoordinates } from './coordinates';

test.each([
  '53.4794, -2.2525',
  '53.4794,-2.2525',
  ' (53.4794 −2.2525) ',
  '53.4794\t-2.2525',
  '53,4794; -2,2525',
  '53,4794, -2,2525',
  '53.4794° N, 2.2525° W',
  `53°28'45.84"N 2°15'09.0"W`,
  'https://www.google.com/maps/@53.4794,-2.2525,17z',
  'https://www.google.com/maps/place/Harbour+House/@53.5,-2.3,15z/data=!4m6!3m5!8m2!3d53.4794!4d-2.2525!16s',
  'https://www.google.com/maps/search/?api=1&query=53.4794%2C-2.2525',
  'https://www.google.com/maps/search/53.4794,+-2.2525?entry=tts',
  'https://maps.apple.com/?q=12,14%20Quay%20Street&ll=53.4794,-2.2525',
  'https://www.openstreetmap.org/?mlat=53.4794&mlon=-2.2525#map=12/53.5/-2.3',
  'https://www.openstreetmap.org/#map=18/53.4794/-2.2525',
  'https://www.bing.com/maps?cp=53.4794%7E-2.2525&lvl=16',
  'geo:53.4794,-2.2525',
  'geo:0,0?q=53.4794,-2.2525(Harbour House)',
])('the office pastes %s', (pasted) => {
  const found = parseCoordinates(pasted);
  expect(found?.lat).toBeCloseTo(53.4794, 6);
  expect(found?.lng).toBeCloseTo(-2.2525, 6);
});

test.each([
  '',
  '12 Quay Street',
  '53,47',
  '95.1, 2.2',
  'https://maps.app.goo.gl/Ab12',
  'geo:0,0?q=Quay',
  '%E0%',
])('no position is guessed from %j', (pasted) => {
  expect(parseCoordinates(pasted)).toBeNull();
});

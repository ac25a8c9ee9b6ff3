import { expect, test } from 'vitest';
import type { Permissions } from '../../shared/permissions/use-permissions';
import { nextGate, type Gate } from './permission-gate';

const ALLOWED: Permissions = {
  servicesOn: true,
  precise: true,
  location: 'granted',
  background: 'granted',
  camera: 'granted',
  notifications: 'granted',
};

test.each<[string, Partial<Permissions>, Gate[], Gate | null]>([
  ['allowed everything', {}, [], null],
  ['refused only the camera and notifications', { camera: 'denied', notifications: 'denied' }, [], null],
  ['was never asked', { location: 'askable', background: 'askable' }, [], 'location'],
  ['has just said no, where Android would ask again', { location: 'askable' }, ['location'], 'denied'],
  [
    'switched location off, which an iPhone reports as denied',
    { servicesOn: false, location: 'denied' },
    [],
    'switched_off',
  ],
  ['shares only an approximate location', { precise: false }, [], 'approximate'],
  ['refused background location', { background: 'askable' }, ['background'], 'route_warning'],
  ['has read that the route may be incomplete', { background: 'denied' }, ['route_warning'], null],
])('before a clock-in by a worker who %s', (_story, changes, passed, gate) => {
  expect(nextGate({ ...ALLOWED, ...changes }, passed)).toBe(gate);
});

import type { Permissions } from '../../shared/permissions/use-permissions';

export type PrimerGate = 'location' | 'background' | 'notifications';
export type Gate = PrimerGate | 'switched_off' | 'denied' | 'approximate' | 'route_warning';

/** What a worker must see before a clock-in, given those that they have `passed`. Null lets them through. */
export function nextGate(permissions: Permissions, passed: readonly Gate[]): Gate | null {
  const isDue = (primer: PrimerGate): boolean =>
    permissions[primer] === 'askable' && !passed.includes(primer);
  if (!permissions.servicesOn) return 'switched_off';
  if (isDue('location')) return 'location';
  if (permissions.location !== 'granted') return 'denied';
  if (!permissions.precise) return 'approximate';
  if (isDue('background')) return 'background';
  if (permissions.background !== 'granted' && !passed.includes('route_warning')) return 'route_warning';
  return isDue('notifications') ? 'notifications' : null;
}

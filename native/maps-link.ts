import type { Coordinates } from '@shiftlark/core/attendance/types';
import type { Device } from '../app/device';

/** The address that hands a place to the phone's maps app. */
export function mapsLink(platform: Device['platform'], place: Coordinates & { name: string }): string {
  // Fixed notation, since a longitude right beside Greenwich would otherwise print as 1e-7.
  const point = `${place.lat.toFixed(6)},${place.lng.toFixed(6)}`;
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${point}`;
  // The label goes in brackets, so it can hold none itself.
  return `geo:${point}?q=${point}(${encodeURIComponent(place.name.replace(/[()]/g, ''))})`;
}

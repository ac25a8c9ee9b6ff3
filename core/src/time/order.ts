import type { Instant } from './types';

export const byStart = (a: { start: Instant }, b: { start: Instant }): number =>
  Date.parse(a.start) - Date.parse(b.start);

export const byTime = (a: { at: Instant }, b: { at: Instant }): number => Date.parse(a.at) - Date.parse(b.at);

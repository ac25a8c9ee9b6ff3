import { LIMITS } from '../limits';

/** How many more a shift takes, given its crew's before, after and issue photos. */
export function photosLeft(shiftPhotoCount: number): number {
  return Math.max(0, LIMITS.photosPerShift - shiftPhotoCount);
}

/** Names the longer side alone, and only when it is too long: a phone's resizer enlarges and stretches. */
export function resizeFor(picture: {
  width: number;
  height: number;
}): { width: number } | { height: number } | undefined {
  if (Math.max(picture.width, picture.height) <= LIMITS.photoEdgePx) return undefined;
  return picture.width >= picture.height ? { width: LIMITS.photoEdgePx } : { height: LIMITS.photoEdgePx };
}

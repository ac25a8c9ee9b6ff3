import type { Branding } from './types';

/** The part of a workspace that anyone with its company code may see. */
export function brandingOf({ name, logoUrl, primaryColor }: Branding): Branding {
  return { name, logoUrl, primaryColor };
}

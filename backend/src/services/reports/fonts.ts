import { createRequire } from 'node:module';

// PDF's built-in fonts lack letters such as Ł and Ș.
const { resolve } = createRequire(import.meta.url);
export const REGULAR = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
export const BOLD = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

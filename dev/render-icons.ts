/** Renders every PNG in assets/ from assets/lark.svg. Run it with `npx tsx dev/render-icons.ts`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SKY = `<linearGradient id="sky" x2="1" y2="1"><stop stop-color="#3B82F6"/><stop offset="1" stop-color="#1E40AF"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#sky)"/>`;

/** `lark` is the bird's share of the width. Android may crop an adaptive icon to its middle 61%. */
const ICONS = [
  { name: 'icon', size: 1024, lark: 0.76, ground: SKY },
  { name: 'logo', size: 512, lark: 0.7, ground: SKY },
  { name: 'adaptive-icon', size: 1024, lark: 0.5, ground: '' },
  { name: 'splash-icon', size: 1024, lark: 0.8, ground: '' },
  { name: 'notification-icon', size: 96, lark: 1, ground: '' },
];

const asset = (name: string): string => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

for (const { name, size, lark, ground } of ICONS) {
  const bird = await sharp(asset('lark.svg'), { density: 300 })
    .resize(Math.round(size * lark))
    .toBuffer();
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${ground}</svg>`;
  const icon = sharp(Buffer.from(canvas)).composite([{ input: bird }]);
  // The App Store refuses an icon with an alpha channel.
  await (ground ? icon.removeAlpha() : icon).png({ compressionLevel: 9 }).toFile(asset(`${name}.png`));
}

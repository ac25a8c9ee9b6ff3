import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY } from '../../dev/settings';
import { VIEWS, type View } from './shots';

const PHONE: View = { ...VIEWS.app[0], width: 375, height: 690, screenfuls: 1 };
const LAPTOP: View = { ...VIEWS.console[0], screenfuls: 1 };

interface ReadmeImage {
  file: string;
  frame: { width: number; radius: number; color: string };
  /** By the name of the stop, from left to right. */
  views: Record<string, View>;
}

export const README_IMAGES: ReadmeImage[] = [
  {
    file: 'app.png',
    frame: { width: 7, radius: 26, color: '#374151' },
    views: {
      'Home, next shift': PHONE,
      'Clock, verified': PHONE,
      'ShiftDetail, working': PHONE,
      'Timesheet, open week': { ...PHONE, colorScheme: 'dark' },
    },
  },
  {
    file: 'console.png',
    frame: { width: 1, radius: 12, color: '#9CA3AF' },
    views: { '/board, today': LAPTOP },
  },
];

const GAP = 24;

/** Sets the pictures side by side in rounded frames, on nothing, so that they suit a light or a dark page. */
export async function writeReadmeImage({ file, frame }: ReadmeImage, pictures: Buffer[]): Promise<void> {
  const { width, height } = await sharp(pictures[0]).metadata();
  const [outerWidth, outerHeight] = [width + 2 * frame.width, height + 2 * frame.width];
  const inside = `x="${frame.width}" y="${frame.width}" width="${width}" height="${height}"`;
  const framed = pictures.map(
    (picture, index) => `<g transform="translate(${index * (outerWidth + GAP)})">
      <rect width="${outerWidth}" height="${outerHeight}" rx="${frame.radius}" fill="${frame.color}"/>
      <image ${inside} clip-path="url(#glass)" href="data:image/png;base64,${picture.toString('base64')}"/>
    </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pictures.length * (outerWidth + GAP) - GAP}" height="${outerHeight}">
    <clipPath id="glass"><rect ${inside} rx="${frame.radius - frame.width}"/></clipPath>${framed.join('')}
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(REPOSITORY, 'docs/images', file));
}

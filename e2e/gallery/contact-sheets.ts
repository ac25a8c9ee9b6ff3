import escapeHtml from 'escape-html';
import sharp from 'sharp';
import type { View } from './shots';

export interface Shot {
  label: string;
  picture: Buffer;
}

const LARGEST_SIDE = 2700;
const MOST_ROWS = 3;
const GAP = 12;
const LABEL_HEIGHT = 30;

function labelPicture(label: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text y="22" font-family="sans-serif" font-size="17" fill="white">${escapeHtml(label)}</text>
    </svg>`,
  );
}

/** Writes `<stem>-1.png` and onwards. */
export async function writeContactSheets(
  stem: string,
  { width, height }: View,
  shots: Shot[],
): Promise<void> {
  const [cellWidth, cellHeight] = [width + GAP, LABEL_HEIGHT + height + GAP];
  const columns = Math.floor(LARGEST_SIDE / cellWidth);
  const perSheet = columns * Math.min(Math.floor(LARGEST_SIDE / cellHeight), MOST_ROWS);
  for (let first = 0; first < shots.length; first += perSheet) {
    const cells = shots.slice(first, first + perSheet);
    const layers = cells.flatMap(({ label, picture }, index) => {
      const [left, top] = [GAP + (index % columns) * cellWidth, Math.floor(index / columns) * cellHeight];
      return [
        { input: labelPicture(label, width), left, top },
        { input: picture, left, top: top + LABEL_HEIGHT },
      ];
    });
    const size = {
      width: GAP + Math.min(columns, cells.length) * cellWidth,
      height: Math.ceil(cells.length / columns) * cellHeight,
    };
    await sharp({ create: { ...size, channels: 3, background: '#52525B' } })
      .composite(layers)
      .toFile(`${stem}-${first / perSheet + 1}.png`);
  }
}

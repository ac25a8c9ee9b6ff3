import { sumOf } from '@shiftlark/core/lists';
import { initialsOf } from '@shiftlark/core/theme/initials';
import { formatDate, formatDateRange, formatMinutes } from '@shiftlark/core/time/format';
import { localDateOf } from '@shiftlark/core/time/zone';
import { paced } from '../chunks';
import type { Proof } from './proof';
import { BOTTOM, MARGIN, PAGE, WIDTH, type Sheet } from './sheet';

const BAND_HEIGHT = 96;
const PLATE = { x: MARGIN, y: 24, width: 48, height: 48 };
const TILE = { height: 54, gap: 8 };

const KEY =
  'Verified on site: the worker’s phone placed them at the site when they clocked in or out. ' +
  'Not verified: it could not confirm that, as can happen indoors. ' +
  'Entered by the office: the time was added or corrected afterwards. Hours leave out breaks.';

function drawBand(sheet: Sheet, { workspace }: Proof, logo: Buffer | null, now: Date): void {
  sheet.fill({ x: 0, y: 0, width: PAGE.width, height: BAND_HEIGHT }, 'brandFill');
  sheet.fill(PLATE, 'plate', 10);
  if (logo) sheet.picture(logo, { x: PLATE.x + 4, y: PLATE.y + 4, width: 40, height: 40 }, 6);
  else {
    const type = { size: 17, width: PLATE.width, bold: true, align: 'center', color: 'brandText' } as const;
    sheet.write(initialsOf(workspace.name), PLATE.x, PLATE.y + 14, type);
  }
  const name = { size: 15, width: 300, bold: true, color: 'onBrand', lines: 2 } as const;
  sheet.write(workspace.name, MARGIN + 62, (BAND_HEIGHT - sheet.heightOf(workspace.name, name)) / 2, name);

  const right = { width: WIDTH, align: 'right', color: 'onBrand' } as const;
  sheet.write('Proof of work', MARGIN, 34, { ...right, size: 12, bold: true });
  sheet.write(`Issued ${formatDate(localDateOf(now, workspace.timezone), 'date')}`, MARGIN, 51, {
    ...right,
    size: 9,
  });
}

function figuresOf({ shifts }: Proof): [label: string, figure: string][] {
  const visits = shifts.flatMap((shift) => shift.visits);
  const share = <Item>(items: Item[], isMet: (item: Item) => boolean): string =>
    items.length === 0 ? '–' : `${items.filter(isMet).length} of ${items.length}`;
  return [
    ['Shifts attended', share(shifts, (shift) => shift.visits.length > 0)],
    ['Hours worked', formatMinutes(sumOf(visits, (visit) => visit.minutes ?? 0))],
    ['Arrivals verified', share(visits, (visit) => visit.arrived.evidence === 'verified')],
    [
      'Tasks done',
      share(
        shifts.flatMap((shift) => shift.tasks),
        (task) => task.doneAt !== null,
      ),
    ],
  ];
}

export function drawOpening(sheet: Sheet, proof: Proof, logo: Buffer | null, now: Date): void {
  drawBand(sheet, proof, logo, now);
  sheet.y = BAND_HEIGHT + 26;
  sheet.paragraph(formatDateRange(proof.from, proof.to), { size: 10.5, bold: true, color: 'brandText' }, 4);
  sheet.paragraph(proof.site.name, { size: 23, bold: true, lines: 3 }, 3);
  sheet.paragraph(proof.site.address, { size: 10, color: 'secondary', lines: 3 }, 16);

  const figures = figuresOf(proof);
  const width = (WIDTH + TILE.gap) / figures.length - TILE.gap;
  for (const [index, [label, figure]] of figures.entries()) {
    const x = MARGIN + index * (width + TILE.gap);
    sheet.fill({ x, y: sheet.y, width, height: TILE.height }, 'field', 8);
    sheet.label(label, x + 12, sheet.y + 12, { width: width - 16 });
    sheet.write(figure, x + 12, sheet.y + 25, { size: 15, bold: true, width: width - 14 });
  }
  sheet.y += TILE.height;
}

/** The key to the report's words, and each page's footer. */
export async function drawClosing(sheet: Sheet, { workspace, site }: Proof): Promise<void> {
  sheet.y += 14;
  await sheet.makeRoom(20);
  sheet.paragraph(
    `${KEY} Times are in ${workspace.timezone.replaceAll('_', ' ')} time.`,
    { size: 7, color: 'muted', lines: 3 },
    0,
  );

  const { count } = sheet.doc.bufferedPageRange();
  const type = { size: 7.5, color: 'muted' } as const;
  for await (const page of paced(Array(count).keys())) {
    sheet.doc.switchToPage(page);
    sheet.rule(BOTTOM + 16);
    sheet.write(`${workspace.name} · ${site.name}`, MARGIN, BOTTOM + 24, { ...type, width: WIDTH - 90 });
    sheet.write(`Page ${page + 1} of ${count}`, MARGIN, BOTTOM + 24, {
      ...type,
      width: WIDTH,
      align: 'right',
    });
  }
}

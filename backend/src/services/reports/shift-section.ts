import type { Evidence, Visit } from '@shiftlark/core/reports/visits';
import type { Task } from '@shiftlark/core/rota/types';
import { WORK_PHOTO_KINDS } from '@shiftlark/core/team/types';
import type { ColorToken } from '@shiftlark/core/theme/palette';
import { formatDate, formatMinutes, formatTimeRange, timeInShift } from '@shiftlark/core/time/format';
import type { Instant } from '@shiftlark/core/time/types';
import { localDateOf } from '@shiftlark/core/time/zone';
import type { ProofPhoto, ProofShift } from './proof';
import { MARGIN, WIDTH, type Sheet, type Type } from './sheet';

const HEADING_HEIGHT = 26;
const LABELS_HEIGHT = 26;
const VISIT_HEIGHT = 22;
const TALLEST_PHOTO = 230;
const GUTTER = 14;
const HALF = (WIDTH - GUTTER) / 2;
const ARRIVED_X = MARGIN + 150;
const LEFT_X = MARGIN + 310;

const TASK: Type = { size: 9.5, width: HALF - 76, lines: 12 };
const CAPTION: Type = { size: 8.5, width: HALF, color: 'secondary', lines: 8 };

const EVIDENCE: Record<Evidence, [words: string, color: ColorToken]> = {
  verified: ['✓ Verified on site', 'good'],
  unverified: ['Not verified', 'warn'],
  entered: ['Entered by the office', 'secondary'],
};
const NO_TIME = { on_site: 'Still clocked in', not_recorded: 'No clock-out recorded' };

export interface Section {
  sheet: Sheet;
  shift: ProofShift;
  zone: string;
  loadPhoto: (photo: ProofPhoto) => Promise<Buffer>;
}

type Labels = [text: string, x: number, align?: 'right'][];

const columnX = (column: number): number => MARGIN + column * (HALF + GUTTER);
const timeOf = ({ shift, zone }: Section, at: Instant): string => timeInShift(at, shift.start, zone);

function drawHeading({ sheet, shift, zone }: Section, aside: string): void {
  const type = { width: WIDTH - 24, color: 'brandText' } as const;
  const day = formatDate(localDateOf(shift.start, zone), 'dayLong');
  sheet.fill({ x: MARGIN, y: sheet.y, width: WIDTH, height: HEADING_HEIGHT }, 'brandTint', 6);
  sheet.write(day, MARGIN + 12, sheet.y + 6.5, { ...type, size: 11, bold: true });
  sheet.write(aside, MARGIN + 12, sheet.y + 8, { ...type, size: 9, align: 'right' });
  sheet.y += HEADING_HEIGHT;
}

/** Gives the top of a new row. Labels go over a table's first row, and again, under the day, on each new page. */
async function addRow(section: Section, height: number, labels: Labels, isFirst: boolean): Promise<number> {
  const { sheet, shift, zone } = section;
  const isNewPage = await sheet.makeRoom(height + (isFirst ? LABELS_HEIGHT : 0));
  if (isNewPage) drawHeading(section, `${formatTimeRange(shift.start, shift.end, zone)}, continued`);
  if (isFirst || isNewPage) {
    for (const [text, x, align] of labels)
      sheet.label(text, x, sheet.y + 12, { width: MARGIN + WIDTH - x, align });
    sheet.y += LABELS_HEIGHT;
  }
  sheet.y += height;
  return sheet.y - height;
}

function drawSighting(section: Section, sighting: Visit['left'], x: number, y: number): void {
  const { sheet } = section;
  if (typeof sighting === 'string')
    return sheet.write(NO_TIME[sighting], x, y, { size: 9.5, width: 150, color: 'secondary' });
  const time = timeOf(section, sighting.at);
  const [words, color] = EVIDENCE[sighting.evidence];
  sheet.write(time, x, y, { size: 9.5, width: 80, bold: true });
  sheet.write(words, x + sheet.doc.widthOfString(time) + 7, y + 1, { size: 8.5, width: 100, color });
}

async function drawVisits(section: Section): Promise<void> {
  const { sheet, shift } = section;
  if (shift.visits.length === 0) {
    sheet.y += 10;
    sheet.paragraph('No attendance was recorded.', { size: 9.5, color: 'secondary' }, 0);
  }
  const labels: Labels = [
    ['Who', MARGIN],
    ['Arrived', ARRIVED_X],
    ['Left', LEFT_X],
    ['Hours', MARGIN, 'right'],
  ];
  const name: Type = { size: 9.5, width: ARRIVED_X - MARGIN - 10, lines: 2 };
  for (const [index, visit] of shift.visits.entries()) {
    const top = await addRow(
      section,
      Math.max(VISIT_HEIGHT, sheet.heightOf(visit.name, name) + 11),
      labels,
      index === 0,
    );
    const hours = visit.minutes === null ? '–' : formatMinutes(visit.minutes);
    sheet.rule(top);
    sheet.write(visit.name, MARGIN, top + 6, name);
    drawSighting(section, visit.arrived, ARRIVED_X, top + 6);
    drawSighting(section, visit.left, LEFT_X, top + 6);
    sheet.write(hours, MARGIN, top + 6, { size: 9.5, width: WIDTH, bold: true, align: 'right' });
  }
}

function drawTask(section: Section, { title, doneAt }: Task, x: number, y: number): void {
  const { sheet } = section;
  sheet.tick(x, y + 0.5, doneAt !== null);
  sheet.write(title, x + 17, y, TASK);
  sheet.write(doneAt ? timeOf(section, doneAt) : 'Not ticked', x, y + 1, {
    size: 8.5,
    width: HALF,
    align: 'right',
    color: 'muted',
  });
}

async function drawTasks(section: Section): Promise<void> {
  const { sheet, shift } = section;
  if (shift.visits.length === 0 && !shift.tasks.some((task) => task.doneAt)) return;
  for (let first = 0; first < shift.tasks.length; first += 2) {
    const pair = shift.tasks.slice(first, first + 2);
    const height = Math.max(...pair.map(({ title }) => sheet.heightOf(title, TASK))) + 10;
    const top = await addRow(section, height, [['Tasks', MARGIN]], first === 0);
    sheet.rule(top);
    pair.forEach((task, column) => drawTask(section, task, columnX(column), top + 5.5));
  }
}

async function drawPhotos(section: Section): Promise<void> {
  const { sheet, shift, loadPhoto } = section;
  const columns = WORK_PHOTO_KINDS.map((kind) => shift.photos.filter((photo) => photo.kind === kind));
  const labels: Labels = [
    ['Before', columnX(0)],
    ['After', columnX(1)],
  ];
  const captionOf = ({ takenAt, caption }: ProofPhoto): string =>
    [timeOf(section, takenAt), caption].filter(Boolean).join(' · ');

  for (let row = 0; columns.some((photos) => row < photos.length); row += 1) {
    const pair = columns.map((photos) => photos[row]);
    const taken = pair.filter((photo) => photo !== undefined);
    const height = Math.min(
      TALLEST_PHOTO,
      Math.max(...taken.map((photo) => (HALF * photo.height) / photo.width)),
    );
    const captionHeight = Math.max(...taken.map((photo) => sheet.heightOf(captionOf(photo), CAPTION)));
    const top = await addRow(section, height + captionHeight + 14, labels, row === 0);
    for (const [column, photo] of pair.entries()) {
      const frame = { x: columnX(column), y: top, width: HALF, height };
      if (!photo && row > 0) continue;
      sheet.fill(frame, 'field', 6);
      if (photo) {
        sheet.picture(await loadPhoto(photo), frame, 6);
        sheet.write(captionOf(photo), frame.x, top + height + 5, CAPTION);
      } else sheet.write('No photo', frame.x, top + height / 2 - 5, { ...CAPTION, align: 'center' });
    }
  }
}

export async function drawShift(section: Section): Promise<void> {
  const { sheet, shift, zone } = section;
  sheet.y += 18;
  await sheet.makeRoom(HEADING_HEIGHT + LABELS_HEIGHT + 2 * VISIT_HEIGHT);
  drawHeading(section, `Planned ${formatTimeRange(shift.start, shift.end, zone)}`);
  await drawVisits(section);
  await drawTasks(section);
  await drawPhotos(section);
}

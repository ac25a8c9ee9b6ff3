import { setImmediate } from 'node:timers/promises';
import type { ColorToken, Palette } from '@shiftlark/core/theme/palette';
import PDFDocument from 'pdfkit';
import { BOLD, REGULAR } from './fonts';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };
export const MARGIN = 44;
export const WIDTH = PAGE.width - 2 * MARGIN;
export const BOTTOM = PAGE.height - 60;

const LINE_HEIGHT = 1.3;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Type {
  size: number;
  width: number;
  bold?: boolean;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Longer text ends in an ellipsis. One unless given. */
  lines?: number;
  spacing?: number;
}

/** The font has no emoji, which would print as empty boxes. */
const printable = (text: string): string =>
  text
    .replace(/\p{Emoji_Presentation}|\p{Variation_Selector}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A document that is filled from the top down. `y` is how far the present page is filled. */
export class Sheet {
  readonly doc: PDFKit.PDFDocument;
  y = 0;

  constructor(
    private readonly palette: Palette,
    info: { Title: string; Author: string; CreationDate: Date },
  ) {
    this.doc = new PDFDocument({
      size: 'A4',
      margin: 0,
      font: REGULAR,
      lang: 'en-GB',
      displayTitle: true,
      bufferPages: true,
      info: { ...info, Creator: 'Shiftlark' },
    });
  }

  /** Turns the page unless `height` still fits, and says whether it did. Other requests get a turn meanwhile. */
  async makeRoom(height: number): Promise<boolean> {
    await setImmediate();
    if (this.y + height <= BOTTOM) return false;
    this.doc.addPage();
    this.y = MARGIN;
    return true;
  }

  heightOf(text: string, type: Type): number {
    const options = this.setType(type);
    return Math.min(options.height, this.doc.heightOfString(printable(text), options));
  }

  write(text: string, x: number, y: number, type: Type): void {
    const options = this.setType(type);
    this.doc.fillColor(this.palette[type.color ?? 'text']).text(printable(text), x, y, options);
  }

  /** Writes across the page at `y`, and moves below it. */
  paragraph(text: string, type: Omit<Type, 'width'>, spaceBelow: number): void {
    this.write(text, MARGIN, this.y, { ...type, width: WIDTH });
    this.y += this.heightOf(text, { ...type, width: WIDTH }) + spaceBelow;
  }

  /** The small capitals over a column or a figure. */
  label(text: string, x: number, y: number, type: Omit<Type, 'size'>): void {
    this.write(text.toUpperCase(), x, y, { size: 7, bold: true, color: 'secondary', spacing: 0.5, ...type });
  }

  fill({ x, y, width, height }: Box, color: ColorToken, radius = 0): void {
    this.doc.roundedRect(x, y, width, height, radius).fill(this.palette[color]);
  }

  rule(y: number): void {
    this.fill({ x: MARGIN, y, width: WIDTH, height: 0.6 }, 'divider');
  }

  /** Shows the whole picture, centred in the box. */
  picture(image: Buffer, { x, y, width, height }: Box, radius = 0): void {
    this.doc.save().roundedRect(x, y, width, height, radius).clip();
    this.doc.image(image, x, y, { fit: [width, height], align: 'center', valign: 'center' }).restore();
  }

  /** A ticked disc or an empty ring, 10 points across. */
  tick(x: number, y: number, isTicked: boolean): void {
    const { doc, palette } = this;
    doc.save().translate(x, y).lineCap('round').lineJoin('round');
    if (isTicked) {
      doc.circle(5, 5, 5).fill(palette.good);
      doc.path('M2.8 5.2 L4.4 6.8 L7.3 3.5').lineWidth(1.2).stroke(palette.onFill);
    } else doc.circle(5, 5, 4.5).lineWidth(0.9).stroke(palette.outline);
    doc.restore();
  }

  private setType({
    size,
    width,
    bold,
    align,
    lines = 1,
    spacing,
  }: Type): PDFKit.Mixins.TextOptions & { height: number } {
    this.doc.font(bold ? BOLD : REGULAR).fontSize(size);
    const lineGap = size * LINE_HEIGHT - this.doc.currentLineHeight();
    return {
      width,
      align,
      lineGap,
      characterSpacing: spacing,
      height: lines * size * LINE_HEIGHT,
      ellipsis: true,
    };
  }
}

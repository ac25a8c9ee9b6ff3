/** Draws the demo firm's pay documents, as its payroll software would. */
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { BOLD, REGULAR } from '../../backend/src/services/reports/fonts';
import { FIRM } from './firm';

export interface PayPaper {
  title: string;
  facts: Record<string, string>;
  /** The first row of each is its header, and the last its total. */
  tables: string[][][];
  bottomLine: { label: string; amount: string };
}

const INK = { text: '#111827', quiet: '#4B5563', rule: '#D1D5DB', band: '#F0FDFA', brand: FIRM.primaryColor };
const LEFT = 30;
const WIDTH = 360;
const FIGURE_WIDTH = 70;
const ROW_HEIGHT = 20;

function drawFacts(pdf: PDFKit.PDFDocument, facts: PayPaper['facts'], top: number): number {
  const entries = Object.entries(facts);
  for (const [index, [label, value]] of entries.entries()) {
    const [x, y] = [LEFT + (index % 2) * (WIDTH / 2), top + Math.floor(index / 2) * 34];
    pdf.font(REGULAR).fontSize(8).fillColor(INK.quiet).text(label, x, y);
    pdf
      .font(BOLD)
      .fontSize(11)
      .fillColor(INK.text)
      .text(value, x, y + 11);
  }
  return top + Math.ceil(entries.length / 2) * 34;
}

function drawTable(pdf: PDFKit.PDFDocument, rows: string[][], top: number): number {
  for (const [index, [label = '', ...figures]] of rows.entries()) {
    const y = top + index * ROW_HEIGHT;
    const [isHeader, isTotal] = [index === 0, index === rows.length - 1];
    if (isHeader) pdf.rect(LEFT, y, WIDTH, ROW_HEIGHT).fill(INK.band);
    if (isTotal) pdf.rect(LEFT, y, WIDTH, 0.6).fill(INK.rule);
    pdf
      .font(isHeader || isTotal ? BOLD : REGULAR)
      .fontSize(10)
      .fillColor(isHeader ? INK.brand : INK.text);
    pdf.text(label, LEFT + 6, y + 4.5);
    for (const [place, figure] of figures.entries()) {
      const x = LEFT + WIDTH - 6 - (figures.length - place) * FIGURE_WIDTH;
      pdf.text(figure, x, y + 4.5, { width: FIGURE_WIDTH, align: 'right' });
    }
  }
  return top + rows.length * ROW_HEIGHT;
}

export function drawPayPaper({ title, facts, tables, bottomLine }: PayPaper): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A5',
    margin: 0,
    font: REGULAR,
    info: { Title: title, Author: FIRM.name },
  });
  pdf.rect(0, 0, pdf.page.width, 76).fill(INK.brand);
  pdf.font(BOLD).fontSize(16).fillColor('white').text(FIRM.name, LEFT, 22);
  pdf.font(REGULAR).text(title, LEFT, 22, { width: WIDTH, align: 'right' });
  pdf.fontSize(8).text('Unit 4, Canal Works, Manchester M4 7AA', LEFT, 44);

  const y = tables.reduce((top, rows) => drawTable(pdf, rows, top + 12), drawFacts(pdf, facts, 98)) + 18;
  pdf.roundedRect(LEFT, y, WIDTH, 44, 6).fill(INK.brand);
  pdf
    .font(BOLD)
    .fontSize(12)
    .fillColor('white')
    .text(bottomLine.label, LEFT + 14, y + 15);
  pdf.fontSize(18).text(bottomLine.amount, LEFT, y + 11.5, { width: WIDTH - 14, align: 'right' });

  pdf.font(REGULAR).fontSize(8).fillColor(INK.quiet);
  pdf.text('Private and confidential. An invented firm, with invented figures.', LEFT, pdf.page.height - 36);
  pdf.end();
  return buffer(pdf);
}

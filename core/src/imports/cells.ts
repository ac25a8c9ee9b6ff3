import type { LocalTime } from '../time/types';

/** Reads a decimal point or a decimal comma. */
function parseDecimal(text: string): number | null {
  const plain = text.normalize('NFKC').replace(/^[−–]/, '-').replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : null;
}

/** Decimal degrees, signed or with one of the axis's two compass letters: "-2,25" or "2.25° W". */
export function parseDegrees(text: string, compass: 'NS' | 'EW'): number | null {
  const side = compass.indexOf(text.slice(-1).toUpperCase());
  const degrees = parseDecimal((side < 0 ? text : text.slice(0, -1)).replace('°', '').trim());
  if (degrees === null || side < 0) return degrees;
  if (degrees < 0) return null;
  return side === 0 ? degrees : -degrees;
}

/** "150", "150 m" or "1,500". No radius is a metre and a half, so that mark groups thousands. */
export function parseMetres(text: string): number | null {
  const amount = text.replace(/m$/i, '').trim();
  return parseDecimal(amount.replace(/^([1-9])[\s.,'’](\d{3}([.,]0+)?)$/, '$1$2'));
}

const TIME = /^(\d{1,2})(?:[:.h]?(\d\d)(?::[0-5]\d(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m?\.?|h|hrs)?$/i;

/** "18:00", "18:00:00", "18.00", "1800", "6:00 PM" or "6pm". Seconds are dropped, and 24:00 is midnight. */
export function parseTime(text: string): LocalTime | null {
  const match = TIME.exec(text);
  // "0.25" is how a spreadsheet shows 06:00 once the cell has lost its format, so it is not read as 00:25.
  if (!match || text.startsWith('0.')) return null;
  const [, hourText, minutes = '00', half] = match;
  const hour = Number(hourText);
  if (Number(minutes) > 59 || hour > (half ? 12 : 24) || (hour === 24 && minutes !== '00')) return null;
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

/** "9" to "5" is far more often a day's work than twenty hours. A leading zero, or AM, says that it is not. */
export function mayMeanAfternoon(endText: string, start: LocalTime, end: LocalTime): boolean {
  return /^[1-9]([:.]\d\d)?$/.test(endText) && end < start && start < '13:00';
}

export function splitList(text: string, separator: RegExp = /[;|\n]/): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

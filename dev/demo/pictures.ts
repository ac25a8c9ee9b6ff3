/** The demo's photos: one office kitchen, drawn in three states. */
import sharp from 'sharp';

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const cupboard = (x: number, y: number, height: number, handleY: number): string =>
  `<rect x="${x}" y="${y}" width="192" height="${height}" rx="6" fill="#5B7F8A"/><rect x="${x + 66}" y="${handleY}" width="60" height="7" rx="3" fill="#D9E0E3"/>`;

const mug = (x: number, color: string): string =>
  `<circle cx="${x + 40}" cy="318" r="11" fill="none" stroke="${color}" stroke-width="6"/><rect x="${x}" y="296" width="38" height="46" rx="6" fill="${color}"/>`;

const sparkle = (x: number, y: number, size: number): string =>
  `<path transform="translate(${x} ${y}) scale(${size})" d="M0-20Q3-3 20 0 3 3 0 20-3 3-20 0-3-3 0-20Z" fill="#FFFFFF"/>`;

const KITCHEN = `
  <rect width="800" height="600" fill="#CFDAD8"/>
  ${repeat(64, (tile) => `<rect x="${(tile % 16) * 50 + 1}" y="${132 + Math.floor(tile / 16) * 50}" width="48" height="48" fill="#E4ECEA"/>`)}
  ${repeat(4, (door) => cupboard(4 + door * 200, -6, 130, 100) + cupboard(4 + door * 200, 366, 150, 384))}
  <rect y="330" width="800" height="32" fill="#C89F6B"/><rect y="520" width="800" height="80" fill="#8D8F94"/>
  <rect x="470" y="332" width="200" height="18" rx="9" fill="#AEB7BD"/>
  <path d="M570 332v-78a26 26 0 0 0-52 0v14" fill="none" stroke="#7E8990" stroke-width="11" stroke-linecap="round"/>
  <path d="M62 338l10-88h58l10 88Z" fill="#2F3A40"/><path d="M130 264q34 14 8 56" fill="none" stroke="#2F3A40" stroke-width="9"/>`;

const STATES = {
  before: `
    ${mug(190, '#C2410C') + mug(262, '#FACC15') + mug(700, '#7C3AED')}
    ${repeat(5, (plate) => `<ellipse cx="${392 + (plate % 2) * 7}" cy="${338 - plate * 9}" rx="52" ry="7" fill="#FAFAF9" stroke="#A8A29E"/>`)}
    <path d="M214 346q60-10 96 4-4 14-30 12v52q-6 10-12 0v-52q-50 2-54-16Z" fill="#5B3A1E" opacity=".8"/>
    ${repeat(26, (crumb) => `<circle cx="${(crumb * 137) % 780}" cy="${532 + ((crumb * 53) % 60)}" r="${2 + (crumb % 5)}" fill="#57493A"/>`)}
    <rect width="800" height="600" fill="#4A3B1C" opacity=".16"/>`,
  after: `
    <path d="M700 340l-6-42h52l-6 42Z" fill="#FFFFFF"/><path d="M720 298q-42-30-30-62 26 14 30 62 2-52 30-66 10 38-30 66Z" fill="#3F9B5B"/>
    <path d="M180 600l60-80h70l-60 80Zm170 0l60-80h24l-60 80Z" fill="#FFFFFF" opacity=".22"/>
    ${sparkle(300, 322, 1.2) + sparkle(600, 250, 1.5) + sparkle(420, 440, 1) + sparkle(560, 560, 0.9)}`,
  issue: `
    <rect x="404" y="366" width="192" height="150" fill="#263238"/>
    <path d="M540 366v70a24 24 0 0 1-48 0v-14h-88" fill="none" stroke="#ECEFF1" stroke-width="16"/>
    ${repeat(3, (drop) => `<path transform="translate(516 ${474 + drop * 22})" d="M0-8q10 14 0 16-10-2 0-16Z" fill="#60A5FA"/>`)}
    <path d="M380 560q20-36 130-32t170 26q10 36-130 36t-170-30Z" fill="#60A5FA" opacity=".7"/>`,
};

export type PictureKind = keyof typeof STATES;

export function drawKitchen(kind: PictureKind): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 800 600">${KITCHEN}${STATES[kind]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

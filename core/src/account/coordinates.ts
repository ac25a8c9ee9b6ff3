import type { Coordinates } from '../attendance/types';
import { latitude, longitude } from '../fields';

const MAX_PASTED_LENGTH = 4000;
const NUMBER = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}[,~][\s+]*${NUMBER}(?![\d.]*[a-z])`;

/** Best first: a link often holds both its pin and the middle of the view, and the site is the pin. */
const DECIMAL_FORMS = [
  String.raw`^\(?${NUMBER}°?(?:\s*[,;]\s+|\s+|;|(?<=\.\d+°?),)${NUMBER}°?\)?$`,
  String.raw`^([+-]?\d{1,3},\d+)(?:\s*;\s*|,?\s+)([+-]?\d{1,3},\d+)$`,
  String.raw`^.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}(?:$|[&(])`,
  String.raw`/(?:place|search)/${PAIR}(?:$|[/?])`,
  String.raw`(?:[?&](?:ll|center|cp)=|/@|^geo:)${PAIR}`,
  String.raw`#map=\d+/${NUMBER}/${NUMBER}`,
].map((form) => new RegExp(form, 'i'));

const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)°?\s*(?:(\d\d?(?:\.\d+)?)['′’]\s*)?(?:(\d\d?(?:\.\d+)?)["″”]\s*)?`;
const COMPASS_FORM = new RegExp(String.raw`^${ANGLE}([NS])[\s,]*${ANGLE}([EW])$`, 'i');

function fromCompass([degrees, minutes = '0', seconds = '0', side = '']: (string | undefined)[]): number {
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(side) ? -size : size;
}

function findPair(pasted: string): number[] {
  const compass = COMPASS_FORM.exec(pasted);
  if (compass) return [fromCompass(compass.slice(1, 5)), fromCompass(compass.slice(5))];
  const decimals = DECIMAL_FORMS.map((form) => form.exec(pasted)).find((match) => match !== null);
  return decimals?.slice(1).map((part) => Number(part.replace(',', '.'))) ?? [];
}

/** Reads a position from pasted coordinates or a full maps link. A shortened link holds none. */
export function parseCoordinates(pasted: string): Coordinates | null {
  if (pasted.length > MAX_PASTED_LENGTH) return null;
  const plain = pasted
    .trim()
    .replaceAll('−', '-')
    .replace(/%[2-7][\da-f]/gi, (escape) => decodeURIComponent(escape));
  const [lat, lng] = findPair(plain);
  // A `geo:` link that holds only a search gives 0,0.
  if (lat === 0 && lng === 0) return null;
  return latitude().isValidSync(lat) && longitude().isValidSync(lng) ? { lat, lng } : null;
}

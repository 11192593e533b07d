import Dms from 'geodesy/dms';
import type { Coordinates } from '../formatting';

const MAX_TEXT_LENGTH = 100;

const FRACTION = String.raw`(?:[.,]\d+)?`;
const DEGREES = String.raw`\d{1,3}`;
const SIXTIETHS = String.raw`[0-5]?\d`;
const MAGNITUDES = [
  `${DEGREES}${FRACTION}°?`,
  `${DEGREES}[°: ] ?${SIXTIETHS}${FRACTION}'?`,
  `${DEGREES}[°: ] ?${SIXTIETHS}[': ] ?${SIXTIETHS}${FRACTION}"?`,
];
/** Dms.parse finds a number in almost any text, so only text of this form is passed to it. */
const ANGLE_PATTERN = new RegExp(
  `^(?:(lat|lon) )?([-+NSEW]?) ?(${MAGNITUDES.join('|')}) ?([NSEW]?)$`,
);
/** "50D37M30SN". Without the hemisphere letter, the S could mean seconds or south. */
const LETTER_UNITS_PATTERN = /(\d) ?D ?([\d.,]+) ?M(?: ?([\d.,]+) ?S)?(?= ?[NSEW])/g;
/** The only pairs of a prefix and a suffix that agree. */
const SIGNED_HEMISPHERES = ['-S', '-W', '+N', '+E'];

interface Angle {
  degrees: number;
  /** Null when no label or hemisphere letter says which it is. */
  axis: keyof Coordinates | null;
  /** 1 for degrees alone, 2 with minutes, 3 with seconds. */
  partCount: number;
}

/** Replaces the variants that keyboards and map apps produce. Only a label is in lower case. */
function normalizeSymbols(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”„″]|''/g, '"')
    .replace(/[−‐‑–—]/g, '-')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/LAT(ITUDE)?(\. )?[ :=]*/g, ' lat ')
    .replace(/(LONGITUDE|LONG?|LNG)(\. )?[ :=]*/g, ' lon ')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(LETTER_UNITS_PATTERN, `$1°$2'$3`)
    .replace(/[NSEW]/g, ' $& ')
    .replace(/[\s()\u200B-\u200F\u202A-\u202E]+/g, ' ')
    .replace(/ ([°'"])/g, '$1')
    .replace(/[.,;] ?$/, '')
    .trim();
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, label, prefix = '', magnitude = '', suffix = ''] = match;
  const direction = prefix + suffix;
  if (prefix && suffix && !SIGNED_HEMISPHERES.includes(direction)) return null;
  const isLatitude = label === 'lat' || /[NS]/.test(direction);
  const isLongitude = label === 'lon' || /[EW]/.test(direction);
  if (isLatitude && isLongitude) return null;
  const degrees = Dms.parse(magnitude.replace(',', '.'));
  return {
    degrees: /[-SW]/.test(direction) ? -degrees : degrees,
    axis: isLatitude ? 'lat' : isLongitude ? 'lon' : null,
    partCount: magnitude.split(/[^\d.,]+(?=\d)/).length,
  };
}

/** A comma or a space can be inside an angle or between two, so every position is tried. */
function listAnglePairs(text: string): [Angle, Angle][] {
  return [...text.matchAll(/ ?[,;/] ?| /g)].flatMap((separator) => {
    const first = parseAngle(text.slice(0, separator.index));
    const second = parseAngle(text.slice(separator.index + separator[0].length));
    return first && second ? [[first, second]] : [];
  });
}

/**
 * Reads a latitude and a longitude in decimal degrees or in degrees, minutes and seconds. Returns
 * null unless `text` has exactly one reading, and that is in range.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizeSymbols(text);
  // "50,62" may be half of a position.
  if (parseAngle(normalizedText)) return null;

  const pairs = listAnglePairs(normalizedText);
  const [pair, ...otherPairs] = pairs.filter(
    ([first, second]) => pairs.length === 1 || first.partCount === second.partCount,
  );
  if (!pair || otherPairs.length > 0) return null;

  const [first, second] = pair;
  const [lat, lon] = first.axis === 'lon' || second.axis === 'lat' ? [second, first] : pair;
  if (lat.axis === 'lon' || lon.axis === 'lat') return null;
  const isInRange = Math.abs(lat.degrees) <= 90 && Math.abs(lon.degrees) <= 180;
  return isInRange ? { lat: lat.degrees, lon: lon.degrees } : null;
}

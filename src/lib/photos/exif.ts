import { z } from 'zod';
import type { Coordinates } from '../formatting';
import {
  createCaptureTime,
  isInFuture,
  MAX_UTC_OFFSET_MINUTES,
  parseUtcOffset,
  type CaptureTime,
} from '../investigations/captureTime';

type Exif = Record<string, unknown>;

/** In order of preference: DateTimeOriginal with OffsetTimeOriginal, and so on. */
const DATE_TAG_SUFFIXES = ['Original', 'Digitized', ''];
/** Some cameras append a fraction of a second and an offset. */
const DATE_TAG_PATTERN = /^((?:19|20)\d\d)\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)(?:\.\d+)?(.*)/;

const clockTimeSchema = z.iso.datetime({ local: true });

/** iOS reports a magnitude and a hemisphere; Android reports a signed value and a hemisphere. */
function readDegrees(value: unknown, isNegativeHemisphere: boolean): number {
  if (typeof value !== 'number') return NaN;
  return isNegativeHemisphere ? -Math.abs(value) : value;
}

export function readExifPosition(exif: Exif): Coordinates | null {
  const lat = readDegrees(exif.GPSLatitude, exif.GPSLatitudeRef === 'S');
  const lon = readDegrees(exif.GPSLongitude, exif.GPSLongitudeRef === 'W');
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // Cameras without a fix, and Android's redaction, write 0, 0.
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

function readDateTag(exif: Exif, suffix: string): CaptureTime | null {
  const [, year, month, day, clock, appendedOffset = ''] =
    DATE_TAG_PATTERN.exec(String(exif[`DateTime${suffix}`])) ?? [];
  const clockTime = clockTimeSchema.safeParse(`${year}-${month}-${day}T${clock}`).data;
  if (!clockTime) return null;
  const offsetMinutes =
    parseUtcOffset(String(exif[`OffsetTime${suffix}`])) ?? parseUtcOffset(appendedOffset);
  // Without an offset, a clock time is in the future only if no time zone has reached it.
  if (isInFuture(createCaptureTime(clockTime, offsetMinutes ?? MAX_UTC_OFFSET_MINUTES)))
    return null;
  return createCaptureTime(clockTime, offsetMinutes);
}

/** Returns null when every date tag is missing, invalid or in the future. */
export function readExifTime(exif: Exif): CaptureTime | null {
  return DATE_TAG_SUFFIXES.map((suffix) => readDateTag(exif, suffix)).find(Boolean) ?? null;
}

import dayjs from 'dayjs';
import { z } from 'zod';
import type { Coordinates } from '../formatting';

type Exif = Record<string, unknown>;

const dateTimeSchema = z.iso.datetime({ local: true, offset: true });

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

/** Returns an ISO timestamp. A time without a UTC offset is read in the phone's time zone. */
export function readExifTime(exif: Exif): string | null {
  const match = /^([12]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)(?:\.\d+)?([+-]\d\d:\d\d)?/.exec(
    `${String(exif.DateTimeOriginal)}${String(exif.OffsetTimeOriginal)}`,
  );
  if (!match) return null;
  const [, year, month, day, time, offset = ''] = match;
  const dateTime = dateTimeSchema.safeParse(`${year}-${month}-${day}T${time}${offset}`).data;
  return dateTime ? dayjs(dateTime).toISOString() : null;
}

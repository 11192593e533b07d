import type { DevicePosition } from '@/src/services/location';
import { formatCoordinates } from '../formatting';
import {
  createCaptureTime,
  formatCaptureClock,
  formatUtcOffset,
  getCaptureDay,
  isInFuture,
  parseUtcOffset,
  type CaptureTime,
} from '../investigations/captureTime';
import { parseCoordinates } from '../investigations/typedCoordinates';

const EARLIEST_DAY = '1800-01-01';

/** The fields of the editor for a stop's time and position. */
export interface FieldValues {
  day: string;
  clock: string;
  offset: string;
  coordinates: string;
  /** The phone's position, while `coordinates` is its rounded text. */
  measuredPosition: DevicePosition | null;
}

/** Omits what the user did not change, which so keeps its seconds, decimals and accuracy. */
export interface Correction {
  time?: CaptureTime;
  position?: DevicePosition | null;
}

interface Reading<Value> {
  value?: Value;
  error?: string;
}

export function createFieldValues(time: CaptureTime, position: DevicePosition | null): FieldValues {
  return {
    day: getCaptureDay(time),
    clock: formatCaptureClock(time),
    offset: formatUtcOffset(time),
    coordinates: position ? formatCoordinates(position) : '',
    measuredPosition: null,
  };
}

function readTime({ day, clock, offset }: FieldValues, initial: FieldValues): Reading<CaptureTime> {
  if (day === initial.day && clock === initial.clock && offset === initial.offset) return {};
  const offsetMinutes = parseUtcOffset(offset);
  if (offsetMinutes === null) return { error: 'Type the time zone like UTC+12 or UTC-3:30.' };
  if (day < EARLIEST_DAY) return { error: 'This date is too long ago.' };
  const value = createCaptureTime(`${day}T${clock}`, offsetMinutes);
  return isInFuture(value) ? { error: 'This time is in the future.' } : { value };
}

function readPosition(
  { coordinates, measuredPosition }: FieldValues,
  initial: FieldValues,
): Reading<DevicePosition | null> {
  if (measuredPosition) return { value: measuredPosition };
  if (coordinates === initial.coordinates) return {};
  if (coordinates.trim() === '') return { value: null };
  const position = parseCoordinates(coordinates);
  return position
    ? { value: { ...position, accuracyMeters: null } }
    : { error: 'Type latitude, then longitude: 50.625, -115.25 or 50°37′30″N 115°15′W.' };
}

export function readCorrection(
  values: FieldValues,
  initialValues: FieldValues,
): { correction: Correction; timeError?: string; positionError?: string } {
  const time = readTime(values, initialValues);
  const position = readPosition(values, initialValues);
  return {
    correction: { time: time.value, position: position.value },
    timeError: time.error,
    positionError: position.error,
  };
}

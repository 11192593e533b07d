import dayjs from 'dayjs';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Returns "1 photo" or "3 photos". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns "1", "1 and 2" or "1, 2 and 3". */
export function formatList(items: (string | number)[], conjunction: 'and' | 'or' = 'and'): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** Returns "7 Jan", with the year when it is not the current one. */
export function formatDate(timestamp: string): string {
  const date = dayjs(timestamp);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${dayjs(timestamp).format('HH:mm')}`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** Returns "±6 m". */
export function formatAccuracy(accuracyMeters: number): string {
  return `±${Math.ceil(accuracyMeters).toLocaleString('en')} m`;
}

export function formatInitials(displayName: string): string {
  const initials = displayName.split(/\s+/).map(([firstCharacter]) => firstCharacter);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

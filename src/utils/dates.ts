// A "date" is a `YYYY-MM-DD` string. No function here depends on the device's time zone.

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Malaysia has one time zone and no daylight saving time.
const MALAYSIA_UTC_OFFSET_MS = 8 * HOUR_MS;

/** Returns a `Date` whose UTC fields hold the Malaysian wall-clock time of `instant`. */
function shiftToMalaysiaTime(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + MALAYSIA_UTC_OFFSET_MS);
}

function getUtcDate(timestamp: Date): string {
  return timestamp.toISOString().slice(0, 10);
}

export function getMalaysiaDate(instant: Instant = Date.now()): string {
  return getUtcDate(shiftToMalaysiaTime(instant));
}

export function getMalaysiaTime(instant: Instant): { hour: number; minute: number } {
  const shiftedTime = shiftToMalaysiaTime(instant);
  return { hour: shiftedTime.getUTCHours(), minute: shiftedTime.getUTCMinutes() };
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getMonthIndex(date: string): number {
  return Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Negative when `toDate` precedes `fromDate`. */
export function getDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function getAgeInYears(birthDate: string, onDate: string): number {
  const isBeforeBirthday = onDate.slice(5) < birthDate.slice(5);
  return getYear(onDate) - getYear(birthDate) - (isBeforeBirthday ? 1 : 0);
}

export function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

import type { TFunction } from 'i18next';

import {
  DAY_MS,
  getDayOfMonth,
  getDaysBetween,
  getMalaysiaDate,
  getMalaysiaTime,
  getMonthIndex,
  getYear,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
} from '~/utils/dates';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Built from translations, because Hermes's `Intl` output differs between platforms. */
export interface Formatters {
  /** `5 Jan 2027` */
  formatDate: (date: string) => string;
  /** `5 Jan` */
  formatDayAndMonth: (date: string) => string;
  /** `5 Jan`, with the year unless it is the current one. */
  formatShortDate: (date: string) => string;
  /** `January`, with the year unless it is the current one. */
  formatMonth: (date: string) => string;
  /** `9:14 pm`, in Malaysian time. */
  formatTime: (instant: Instant) => string;
  /** `5 Jan, 9:14 pm` */
  formatDateTime: (instant: Instant) => string;
  /** `Last updated today, 9:41 am` */
  formatLastUpdated: (instant: Instant) => string;
  /** `3 days`, measured from `instant` to now. */
  formatElapsedTime: (instant: Instant) => string;
  /** `Hafiz, Adam and Sofea` */
  formatList: (items: string[]) => string;
  /** `1.2 MB` */
  formatFileSize: (bytes: number) => string;
}

function isInCurrentYear(date: string): boolean {
  return getYear(date) === getYear(getMalaysiaDate());
}

function getDayPeriod(hour: number): 'morning' | 'midday' | 'afternoon' | 'night' {
  if (hour < 12) return 'morning';
  if (hour < 14) return 'midday';
  return hour < 19 ? 'afternoon' : 'night';
}

function formatFileSize(bytes: number): string {
  if (bytes >= MEGABYTE) return `${(bytes / MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(bytes / KILOBYTE)} KB`;
}

export function createFormatters(t: TFunction): Formatters {
  function getMonthName(date: string, length: 'short' | 'long'): string {
    return t(`common.months.${length}`, { returnObjects: true })[getMonthIndex(date)] ?? '';
  }

  function formatDayAndMonth(date: string): string {
    return `${getDayOfMonth(date)} ${getMonthName(date, 'short')}`;
  }

  function formatDate(date: string): string {
    return `${formatDayAndMonth(date)} ${getYear(date)}`;
  }

  function formatShortDate(date: string): string {
    return isInCurrentYear(date) ? formatDayAndMonth(date) : formatDate(date);
  }

  function formatMonth(date: string): string {
    const monthName = getMonthName(date, 'long');
    return isInCurrentYear(date) ? monthName : `${monthName} ${getYear(date)}`;
  }

  function formatTime(instant: Instant): string {
    const { hour, minute } = getMalaysiaTime(instant);
    const dayPeriod = t(`common.dayPeriod.${getDayPeriod(hour)}`);
    // The no-break space keeps the time on one line.
    return `${hour % 12 || 12}:${String(minute).padStart(2, '0')}\u00a0${dayPeriod}`;
  }

  function formatDateTime(instant: Instant): string {
    return `${formatShortDate(getMalaysiaDate(instant))}, ${formatTime(instant)}`;
  }

  function formatLastUpdated(instant: Instant): string {
    const ageInDays = getDaysBetween(getMalaysiaDate(instant), getMalaysiaDate());
    if (ageInDays === 0) return t('common.lastUpdated.today', { time: formatTime(instant) });
    if (ageInDays === 1) return t('common.lastUpdated.yesterday', { time: formatTime(instant) });
    return t('common.lastUpdated.earlier', { dateTime: formatDateTime(instant) });
  }

  function formatElapsedTime(instant: Instant): string {
    const elapsedMs = Date.now() - new Date(instant).getTime();
    const countUnits = (unitMs: number) => ({ count: Math.floor(elapsedMs / unitMs) });
    if (elapsedMs >= DAY_MS) return t('common.elapsed.days', countUnits(DAY_MS));
    if (elapsedMs >= HOUR_MS) return t('common.elapsed.hours', countUnits(HOUR_MS));
    if (elapsedMs >= MINUTE_MS) return t('common.elapsed.minutes', countUnits(MINUTE_MS));
    return t('common.elapsed.justNow');
  }

  function formatList(items: string[]): string {
    if (items.length < 2) return items.join('');
    return t('common.list', {
      leadingItems: items.slice(0, -1).join(', '),
      lastItem: items.at(-1),
    });
  }

  return {
    formatDate,
    formatDayAndMonth,
    formatShortDate,
    formatMonth,
    formatTime,
    formatDateTime,
    formatLastUpdated,
    formatElapsedTime,
    formatList,
    formatFileSize,
  };
}

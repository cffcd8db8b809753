import { compareTimestamps, getSiteDate, getSiteTime } from './timestamp';

const MS_PER_MINUTE = 60_000;

/** `9:41 AM` */
export function formatTime(timestamp: string): string {
  return getSiteTime(timestamp).format('h:mm A');
}

/** A dayjs `format` that ends in the day, followed by the year when `currentTimestamp` is in another. */
export function formatDate(timestamp: string, currentTimestamp: string, format = 'MMM D'): string {
  const siteTime = getSiteTime(timestamp);
  const isCurrentYear = siteTime.year() === getSiteTime(currentTimestamp).year();
  return siteTime.format(isCurrentYear ? format : `${format}, YYYY`);
}

/** `Jan 8, 9:41 AM`, or `Jan 8, 2026, 9:41 AM` when `currentTimestamp` is in another year. */
export function formatDateTime(timestamp: string, currentTimestamp = timestamp): string {
  return `${formatDate(timestamp, currentTimestamp)}, ${formatTime(timestamp)}`;
}

/** `9:41 AM` on the day of `currentTimestamp`, otherwise `Jan 8, 9:41 AM`. */
export function formatRecentTime(timestamp: string, currentTimestamp: string): string {
  return countDaysSince(timestamp, currentTimestamp) === 0
    ? formatTime(timestamp)
    : formatDateTime(timestamp, currentTimestamp);
}

/** `at 9:41 AM` on the day of `currentTimestamp`, otherwise `on Jan 8`. */
export function formatTimePhrase(timestamp: string, currentTimestamp: string): string {
  const isToday = countDaysSince(timestamp, currentTimestamp) === 0;
  return isToday ? `at ${formatTime(timestamp)}` : `on ${formatDate(timestamp, currentTimestamp)}`;
}

/** `Today`, `Yesterday`, `Jan 6`, or `Jan 6, 2026` in another year. */
export function formatDay(timestamp: string, currentTimestamp: string): string {
  const dayCount = countDaysSince(timestamp, currentTimestamp);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDate(timestamp, currentTimestamp);
}

/** `Just now`, `4 min ago`, the time earlier today, then as `formatDay`. */
export function formatAge(timestamp: string, currentTimestamp: string): string {
  const minuteCount = Math.floor(compareTimestamps(currentTimestamp, timestamp) / MS_PER_MINUTE);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (getSiteDate(timestamp) === getSiteDate(currentTimestamp)) return formatTime(timestamp);
  return formatDay(timestamp, currentTimestamp);
}

/** `UTC−8`, `UTC+5:30` or `UTC`. */
export function formatUtcOffset(timestamp: string): string {
  const [, sign, hours = '00', minutes = '00'] = /([+-])(\d\d):(\d\d)$/.exec(timestamp) ?? [];
  if (hours === '00' && minutes === '00') return 'UTC';
  return `UTC${sign === '-' ? '−' : '+'}${Number(hours)}${minutes === '00' ? '' : `:${minutes}`}`;
}

/** `0:14` or `10:00` */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

function countDaysSince(timestamp: string, currentTimestamp: string): number {
  return getSiteTime(currentTimestamp).startOf('day').diff(getSiteTime(timestamp).startOf('day'), 'day');
}

import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** ISO 8601 with the UTC offset that the phone's time zone has at `date`. */
export function createTimestamp(date: Date): string {
  return dayjs(date).format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

/** Orders by instant, whatever the offsets. */
export function compareTimestamps(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/** The date and time that a clock on site showed, independent of the phone's current time zone. */
export function getSiteTime(timestamp: string): Dayjs {
  return dayjs.utc(timestamp.slice(0, DATE_TIME_LENGTH));
}

/** `2027-01-08`, on site. */
export function getSiteDate(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}

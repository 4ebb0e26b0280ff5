import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import {z} from 'zod';

dayjs.extend(customParseFormat);
dayjs.extend(utc);
dayjs.extend(timezone);

/** Staff read and type Polish time, whatever the time zone of the server. */
const TIME_ZONE = 'Europe/Warsaw';

const INPUT_FORMATS = [
  'YYYY-MM-DD',
  'DD.MM.YYYY',
  'D.MM.YYYY',
  'D.M.YYYY',
].flatMap(dateFormat =>
  ['', ' H:mm', ' HH:mm', ' HH:mm:ss'].map(
    timeFormat => dateFormat + timeFormat,
  ),
);

/** The Swedish locale writes "2026-01-05 14:20:00", which Excel reads as a date in every language. */
const outputFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'medium',
});

export function formatPolishTime(date: Date): string {
  return outputFormat.format(date);
}

/** Also accepts an ISO 8601 timestamp with its own offset. Returns `null` for any other text. */
export function parsePolishTime(text: string): Date | null {
  if (z.iso.datetime({offset: true}).safeParse(text).success) {
    return new Date(text);
  }
  const wallClockTime = INPUT_FORMATS.map(format =>
    dayjs.utc(text.trim().replace('T', ' '), format, true),
  ).find(time => time.isValid());
  return wallClockTime
    ? dayjs.tz(wallClockTime.format('YYYY-MM-DD HH:mm:ss'), TIME_ZONE).toDate()
    : null;
}

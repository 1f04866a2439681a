import { z } from 'zod';

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d).*/;

/**
 * Converts EXIF's DateTimeOriginal, such as "2027:01:08 14:03:59", to ISO 8601. Returns null for any other value.
 *
 * The camera's local time is read as UTC: Android's picker omits the offset, and grouping needs only the intervals.
 */
export function parseCaptureTime(exifDateTime: unknown): string | null {
  if (typeof exifDateTime !== 'string') return null;
  return z.iso.datetime().safeParse(exifDateTime.replace(EXIF_DATE_TIME_PATTERN, '$1-$2-$3T$4Z')).data ?? null;
}

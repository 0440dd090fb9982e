import { Temporal } from 'temporal-polyfill';

const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
/** A date of digits only, such as 01/02/2027, is ambiguous. */
const MONTH_NAME_PATTERN = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\D*\d.*\d\d/i;
/** The zones of RFC 822 and RFC 3339, which `Date.parse` knows. */
const KNOWN_ZONE_PATTERN = /:\d\d.*(Z|[+-]\d\d(:?\d\d)?|\b(UTC?|GMT|[ECMP][SD]T))( \(.*\))?$/i;
const OTHER_ZONE_PATTERN = / [A-Z]{2,4}[TZ]$/;

/** Never leaves the zone to `Date.parse`, which would take the one of the process. */
function parseTime(text: string, timeZone: string): number {
  const isIsoDate = ISO_DATE_PATTERN.test(text);
  if (!isIsoDate && !MONTH_NAME_PATTERN.test(text)) return NaN;
  if (KNOWN_ZONE_PATTERN.test(text) || (isIsoDate && text.length === 10)) return Date.parse(text);
  const utcSuffix = /\dT\d/.test(text) ? 'Z' : ' UTC';
  const wallClockMs = Date.parse(text.replace(OTHER_ZONE_PATTERN, '') + utcSuffix);
  if (Number.isNaN(wallClockMs)) return NaN;
  return Temporal.Instant.fromEpochMilliseconds(wallClockMs)
    .toZonedDateTimeISO('UTC')
    .toPlainDateTime()
    .toZonedDateTime(timeZone).epochMilliseconds;
}

/**
 * Returns the first readable time of `texts` in ISO form. A time without a zone, or with an
 * ambiguous abbreviation such as BST, is in `timeZone`.
 */
export function parseFeedTime(texts: (string | undefined)[], timeZone = 'UTC'): string | null {
  const timeMs = texts
    .map((text = '') => parseTime(text.replace(/^\D*,/, '').trim(), timeZone))
    // Publishing systems write the epoch or the year 1 for an unset date.
    .find((candidateMs) => candidateMs > 0);
  return timeMs === undefined ? null : new Date(timeMs).toISOString();
}

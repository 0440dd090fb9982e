import ICAL from 'ical.js';
import { Temporal } from 'temporal-polyfill';
import { findIana } from 'windows-iana';

import { splitComponents } from './components';

/** Converts a wall-clock time to epoch milliseconds. */
export type TimeZone = (wallClock: Temporal.PlainDateTime) => number;

export interface CalendarZones {
  /** The zone of floating times and of dates. */
  communityZoneName: string;
  /** Throws if `zoneId` is neither a known name nor defined by the calendar. */
  resolveZone(zoneId: string): TimeZone;
}

export function createNamedZone(name: string): TimeZone {
  return (wallClock) => wallClock.toZonedDateTime(name).epochMilliseconds;
}

function isIanaName(name: string): boolean {
  try {
    return Boolean(Temporal.Now.zonedDateTimeISO(name));
  } catch {
    return false;
  }
}

/** Reads an IANA name or a Windows one, such as "W. Europe Standard Time". */
function findStandardZone(zoneId: string): TimeZone | undefined {
  const name = findIana(zoneId, '001')[0] ?? zoneId;
  return isIanaName(name) ? createNamedZone(name) : undefined;
}

/** Reads a VTIMEZONE, as Outlook writes for its "Customized Time Zone". */
function findDefinedZone(zoneId: string, unfoldedText: string): TimeZone | undefined {
  const component = splitComponents(unfoldedText, 'VTIMEZONE')
    .map((text) => ICAL.Component.fromString(`BEGIN:VTIMEZONE${text}`))
    .find((candidate) => candidate.getFirstPropertyValue('tzid') === zoneId);
  if (!component?.getFirstSubcomponent()) return undefined;
  const zone = new ICAL.Timezone(component);
  return ({ year, month, day, hour, minute, second }) =>
    new ICAL.Time({ year, month, day, hour, minute, second }, zone).toUnixTime() * 1000;
}

/** Reads a label such as "(UTC+01:00) Amsterdam, Berlin" or "/mozilla.org/1/Europe/Berlin". */
function findLabelledZone(zoneId: string): TimeZone | undefined {
  const region = /(\w+) Time \(US (&|and) Canada\)/.exec(zoneId)?.[1];
  if (region) return findStandardZone(`${region} Standard Time`);
  const cities = zoneId.split(/[/,)]/).map((part) => part.trim().replaceAll(' ', '_'));
  const name = Intl.supportedValuesOf('timeZone').find((candidate) =>
    cities.includes(candidate.split('/').at(-1)!),
  );
  return name === undefined ? undefined : createNamedZone(name);
}

export function createCalendarZones(
  unfoldedText: string,
  communityZoneName: string,
): CalendarZones {
  const zones = new Map<string, TimeZone | undefined>();

  function findZone(zoneId: string): TimeZone | undefined {
    // IANA's "EST" has no daylight saving time, but a calendar that defines it usually means one.
    const isAbbreviation = /^[A-Z]+$/.test(zoneId);
    return isAbbreviation
      ? (findDefinedZone(zoneId, unfoldedText) ?? findStandardZone(zoneId))
      : (findStandardZone(zoneId) ??
          findDefinedZone(zoneId, unfoldedText) ??
          findLabelledZone(zoneId));
  }

  return {
    communityZoneName,
    resolveZone(zoneId): TimeZone {
      if (!zones.has(zoneId)) zones.set(zoneId, findZone(zoneId));
      const zone = zones.get(zoneId);
      if (!zone) throw new Error(`TZID must be a known or defined time zone, got "${zoneId}"`);
      return zone;
    },
  };
}

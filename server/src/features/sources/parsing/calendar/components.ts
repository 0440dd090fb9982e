import ICAL from 'ical.js';

// The calendar is split into components before ical.js parses their lines, since one invalid line
// would otherwise fail the whole calendar.

export interface CalendarProperty {
  name: string;
  parameters: Partial<Record<string, string>>;
  value: string;
}

export interface EventComponent {
  properties: CalendarProperty[];
  syntaxError?: string;
}

/** Only text is converted: ical.js would reformat times and rules without validating them. */
const DESIGN_SET = { ...ICAL.design.icalendar, value: { text: ICAL.design.icalendar.value.text } };
const SUBCOMPONENT_PATTERN = /^BEGIN:([\w-]+)$[^]*?^END:\1$/gim;
/** These are often malformed, and an import needs none of them. */
const UNUSED_PROPERTY_PATTERN = /^(ATTENDEE|ORGANIZER|X-(?!ALT-DESC|MICROSOFT-CDO-ALLDAYEVENT))/i;

export function isCalendar(text: string): boolean {
  return /^BEGIN:VCALENDAR/i.test(text);
}

/** Joins the lines that were folded within a UTF-8 character, which RFC 5545 tells readers to do. */
export function unfoldCharacters(bytes: Buffer): Buffer {
  const text = bytes.toString('latin1').replace(/(?<=[\x80-\xff])\r?\n[ \t](?=[\x80-\xbf])/g, '');
  return Buffer.from(text, 'latin1');
}

export function unfoldLines(text: string): string {
  // A space before a fold is text, unless every line is padded with one, as the first line shows.
  const padding = /BEGIN:VCALENDAR([ \t]*)/i.exec(text)![1];
  const unpaddedText = text.replace(new RegExp(`${padding}[\\r\\n]+`, 'g'), '\n');
  const lines = unpaddedText.replace(/\n+[ \t]/g, '').split(/[\r\n]+/);
  return lines.map((line) => line.trim()).join('\n');
}

/** Returns the text of each component `name` after its BEGIN line, up to and with its END line. */
export function splitComponents(unfoldedText: string, name: string): string[] {
  const endPattern = new RegExp(`(?<=^END:${name}$)`, 'im');
  const [, ...parts] = unfoldedText.split(new RegExp(`^BEGIN:${name}$`, 'im'));
  return parts.map((part) => part.split(endPattern, 1)[0]!);
}

/** Returns one entry for each value of the property on `line`. */
function parseLine(line: string): CalendarProperty[] {
  const [name, parameters, , ...values] = ICAL.parse.property(line, DESIGN_SET);
  if (/\p{C}/u.test(name)) throw new Error('property name has an invisible character');
  return (values as string[])
    .map((value) => ({ name: name.trim().toUpperCase(), parameters, value: String(value).trim() }))
    .filter(({ value }) => value !== '');
}

export function parseEventComponent(componentText: string): EventComponent {
  const component: EventComponent = { properties: [] };
  const lines = componentText.replace(SUBCOMPONENT_PATTERN, '').split('\n').filter(Boolean);
  if (lines.at(-1)?.toUpperCase() === 'END:VEVENT') lines.pop();
  else component.syntaxError = 'VEVENT has no END:VEVENT line';
  for (const [index, line] of lines.entries()) {
    try {
      if (!UNUSED_PROPERTY_PATTERN.test(line)) component.properties.push(...parseLine(line));
    } catch {
      // The library's message quotes the line, which can be of a private event.
      component.syntaxError ??= `line ${index + 1} of the VEVENT is not a valid property`;
    }
  }
  return component;
}

export function listProperties({ properties }: EventComponent, name: string): CalendarProperty[] {
  return properties.filter((property) => property.name === name);
}

export function getValue({ properties }: EventComponent, name: string): string | undefined {
  return properties.find((property) => property.name === name)?.value;
}

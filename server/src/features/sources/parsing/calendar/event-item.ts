import type { SourceItem } from '../../source-item';
import { createItem } from '../create-item';
import { selectLeadImages } from '../lead-images';
import type { ParseContext } from '../parse-context';
import { convertToText, listEmbeddedImages, type RichText } from '../rich-text';
import { resolveBaseUrl, resolveWebUrl } from '../web-url';
import { getEpochMs, parseCalendarTime } from './calendar-time';
import { getValue, listProperties, type EventComponent } from './components';
import type { CalendarZones } from './time-zones';

const IMAGE_FILE_PATTERN = /\.(jpe?g|png|webp)($|\?)/i;

/** An unreadable or placeholder CREATED is no reason to skip an event. */
function parseCreationTime(component: EventComponent, zones: CalendarZones): string | null {
  try {
    const [property] = listProperties(component, 'CREATED');
    const createdMs = property ? getEpochMs(parseCalendarTime(property, zones)) : 0;
    return createdMs > 0 ? new Date(createdMs).toISOString() : null;
  } catch {
    return null;
  }
}

/** Reads the text, link and images of `component`, which all of its occurrences share. */
export function createEventItem(
  key: string,
  component: EventComponent,
  zones: CalendarZones,
  context: ParseContext,
): SourceItem {
  const baseUrl = resolveBaseUrl(context.sourceUrls[0]);
  const description: RichText = {
    value: getValue(component, 'DESCRIPTION') ?? getValue(component, 'X-ALT-DESC'),
  };
  const attachments = listProperties(component, 'ATTACH').filter(
    ({ parameters, value }) => parameters.fmttype ?? IMAGE_FILE_PATTERN.test(value),
  );
  const images = [...listProperties(component, 'IMAGE'), ...attachments]
    .filter(({ parameters }) => parameters.encoding === undefined)
    .map(({ parameters, value }) => ({ url: value, type: parameters.fmttype }));
  return createItem(
    {
      key,
      title: convertToText({ value: getValue(component, 'SUMMARY') }),
      // An event often has no page of its own, so its links to a form or a meeting are kept.
      body: convertToText(description, { shouldKeepLinks: true }),
      url: resolveWebUrl(getValue(component, 'URL'), baseUrl) ?? null,
      images: selectLeadImages([...images, ...listEmbeddedImages(description)], baseUrl),
      publishedAt: parseCreationTime(component, zones),
      eventLocation: convertToText({ value: getValue(component, 'LOCATION') }).replace(
        /,?\n+/g,
        ', ',
      ),
    },
    context,
  );
}

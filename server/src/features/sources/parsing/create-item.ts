import { hash } from 'node:crypto';

import { TEXT_LIMITS } from '@quadwire/contract';

import { describeError } from '../../../infrastructure/operations/describe-error';
import type { SkippedItem, SourceItem } from '../source-item';
import { fitLine, fitParagraphs } from './fit-text';
import type { ParseContext } from './parse-context';
import { redactAddress } from './redact-address';
import { resolveWebUrl } from './web-url';

type EventSchedule = Pick<SourceItem, 'eventStart' | 'eventEnd' | 'isAllDay' | 'isCancelled'>;

const NO_SCHEDULE = { eventStart: null, eventEnd: null, isAllDay: false, isCancelled: false };
const MAX_REASON_LENGTH = 300;

function fitOptionalLine(
  text: string | null | undefined,
  maxLength: number,
  { sourceUrls }: ParseContext,
): string | null {
  return fitLine(redactAddress(text ?? '', sourceUrls), maxLength) || null;
}

function hashContent(content: object): string {
  return hash('sha256', JSON.stringify(content), 'base64');
}

/** Fits the text of `item` to a post, without the source's address. Throws if it has no text. */
export function createItem(
  { key, publishedAt, ...item }: Omit<SourceItem, 'contentHash' | keyof EventSchedule>,
  context: ParseContext,
): SourceItem {
  const body = fitParagraphs(redactAddress(item.body, context.sourceUrls), TEXT_LIMITS.body.max);
  const title =
    fitOptionalLine(item.title, TEXT_LIMITS.title.max, context) ??
    fitOptionalLine(body.split('\n')[0], TEXT_LIMITS.title.max, context);
  if (title === null) throw new Error('item has neither a title nor any text');
  const content = {
    ...item,
    title,
    body,
    url: resolveWebUrl(redactAddress(item.url ?? '', context.sourceUrls)) ?? null,
    images: item.images.map(({ url, altText }) => ({
      url,
      altText: fitOptionalLine(altText, TEXT_LIMITS.imageAltText.max, context),
    })),
    eventLocation: fitOptionalLine(item.eventLocation, TEXT_LIMITS.eventLocation.max, context),
  };
  return { ...content, ...NO_SCHEDULE, key, publishedAt, contentHash: hashContent(content) };
}

/** Returns `item` as the event or occurrence `key`. */
export function scheduleItem(item: SourceItem, key: string, schedule: EventSchedule): SourceItem {
  return { ...item, ...schedule, key, contentHash: hashContent([item.contentHash, schedule]) };
}

export function createSkippedItem(
  { key, title }: { key: string; title?: string },
  error: unknown,
  context: ParseContext,
): SkippedItem {
  return {
    key,
    title: fitOptionalLine(title, TEXT_LIMITS.title.max, context),
    reason: fitLine(redactAddress(describeError(error), context.sourceUrls), MAX_REASON_LENGTH),
  };
}

import { compile, type compiledFunction } from 'html-to-text';
import { DomUtils, parseDocument } from 'htmlparser2';

import type { ImageReference } from './lead-images';

/** Text of a feed or calendar. RSS and iCalendar do not say whether theirs is HTML. */
export interface RichText {
  value?: string;
  format?: 'text' | 'html';
}

const TAG_PATTERN = /<\/[a-z][\w:]*\s*>|<(br|hr|img|p|li)(\s[^<>]*)?\/?>|<!--/i;
const LINE_BREAKING_TAG_PATTERN = /<(br|p|div|li|tr|h\d)[\s/>]/i;
const ESCAPED_TAG_PATTERN = /&lt;(\/(p|div|a|b|i|em|strong|span)|br ?\/?)&gt;/i;
/** A line break after a full line and within a sentence only wraps the document. */
const LINE_WRAP_PATTERN = /\n(?<=[^\n]{55}[\p{L},]\r?\n)[ \t]*(?!https?:|www\.)(?=\p{Ll})/gu;
const SKIPPED_SELECTORS = [
  ...['script', 'style', 'noscript', 'template', 'head', 'title', '[hidden]', 'button', 'select'],
  ...['img', 'svg', 'iframe', 'object', 'video', 'audio', 'figcaption', '.wp-caption-text'],
  ...['[style*="display:none"]', '[style*="display: none"]'],
];
const PARAGRAPH_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'hr', 'table', 'dl'];

function compileConverter(shouldKeepLinks: boolean): compiledFunction {
  return compile({
    wordwrap: false,
    formatters: {
      tableCell(element, walk, builder): void {
        walk(element.children, builder);
        builder.addInline(' ');
      },
      // WordPress writes an emoji as an image.
      altText: (element, _walk, builder) => builder.addInline(element.attribs.alt ?? ''),
    },
    selectors: [
      ...SKIPPED_SELECTORS.map((selector) => ({ selector, format: 'skip' })),
      ...PARAGRAPH_SELECTORS.map((selector) => ({ selector, format: 'paragraph' })),
      ...['tr', 'dt', 'dd'].map((selector) => ({ selector, format: 'block' })),
      ...['td', 'th'].map((selector) => ({ selector, format: 'tableCell' })),
      ...['img.wp-smiley', 'img.emoji'].map((selector) => ({ selector, format: 'altText' })),
      { selector: 'ul', options: { itemPrefix: '• ' } },
      { selector: 'a', format: 'inline' },
      {
        selector: 'a[href^="http"]',
        format: shouldKeepLinks ? 'anchor' : 'inline',
        options: { linkBrackets: ['(', ')'], hideLinkHrefIfSameAsText: true },
      },
    ],
  });
}

const convertWithLinks = compileConverter(true);
const convertWithoutLinks = compileConverter(false);

/** Text of an unknown format keeps its own line breaks, and a `<` that starts no markup. */
function convertToHtml({ value = '', format }: RichText): string {
  if (TAG_PATTERN.test(value)) {
    const hasLayout = format === 'html' || LINE_BREAKING_TAG_PATTERN.test(value);
    return hasLayout ? value : value.replace(/(<[^<>]*>)|\n/g, (_match, tag) => tag ?? '<br>');
  }
  if (format === 'html') return value;
  // Some publishers escape their HTML twice.
  if (ESCAPED_TAG_PATTERN.test(value)) return DomUtils.textContent(parseDocument(value));
  return value
    .replace(LINE_WRAP_PATTERN, ' ')
    .replace(/&(?!#?\w+;)/g, '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

/** Returns paragraphs of plain text. With `shouldKeepLinks`, a link's address follows its text. */
export function convertToText(richText: RichText = {}, { shouldKeepLinks = false } = {}): string {
  if (!richText.value || richText.format === 'text') return richText.value ?? '';
  return (shouldKeepLinks ? convertWithLinks : convertWithoutLinks)(convertToHtml(richText));
}

export function listEmbeddedImages(richText: RichText = {}): ImageReference[] {
  if (richText.format === 'text' || !/img/i.test(richText.value ?? '')) return [];
  const elements = DomUtils.getElementsByTagName('img', parseDocument(convertToHtml(richText)));
  return elements.map(({ attribs }) => ({
    // The `src` of a lazily loaded image is a placeholder.
    url: attribs['data-src'] ?? attribs.src,
    altText: attribs.alt,
    width: Number(attribs.width?.replace('px', '') || NaN),
    height: Number(attribs.height?.replace('px', '') || NaN),
    className: attribs.class,
  }));
}

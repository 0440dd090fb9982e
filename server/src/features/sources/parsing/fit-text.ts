import { normalizeSingleLineText, normalizeText } from '@quadwire/contract';

/** Control characters other than white space, and unpaired surrogates. */
const UNSUPPORTED_CHARACTERS_PATTERN = /(?![\s\u0085])[\p{Cc}\p{Cs}]/gu;
/** Bounds the work on a huge text. Normalizing shortens no real text by this factor. */
const MAX_INPUT_LENGTH_FACTOR = 8;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Cuts at a space, else at a word of a script without spaces, else between two characters. */
function truncateText(text: string, maxLength: number): string {
  const codePoints = text.length <= maxLength ? [] : Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const maxIndex = codePoints.slice(0, maxLength - 1).join('').length;
  const cutIndex = [
    Math.max(text.lastIndexOf(' ', maxIndex), text.lastIndexOf('\n', maxIndex)),
    wordSegmenter.segment(text).containing(maxIndex)!.index,
    graphemeSegmenter.segment(text).containing(maxIndex)!.index,
  ].find((index) => index > maxIndex / 2);
  return `${text.slice(0, cutIndex ?? maxIndex).trimEnd()}…`;
}

function cleanText(text: string, maxLength: number): string {
  return (
    text
      .trim()
      .slice(0, maxLength * MAX_INPUT_LENGTH_FACTOR)
      .replace(UNSUPPORTED_CHARACTERS_PATTERN, '')
      // Text pasted from a web page can have no other space, and would not wrap.
      .replaceAll('\u00a0', ' ')
  );
}

/** Returns `text` as one storable line of at most `maxLength` code points. */
export function fitLine(text: string, maxLength: number): string {
  return truncateText(normalizeSingleLineText(cleanText(text, maxLength)), maxLength);
}

/** Returns `text` as storable paragraphs of at most `maxLength` code points in all. */
export function fitParagraphs(text: string, maxLength: number): string {
  const lines = normalizeText(cleanText(text, maxLength)).split('\n');
  const paragraphs = lines.map((line) => line.trimEnd()).join('\n');
  return truncateText(paragraphs.replace(/\n{3,}/g, '\n\n'), maxLength);
}

import { formatLinkLabel, splitTextAtLinks, type Post } from '@quadwire/contract';

/** Texts that alternate between plain and emphasized, starting with plain. */
export type TextRuns = string[];

export interface PostRowText {
  title: TextRuns;
  excerpt: TextRuns;
}

export interface PostMatch {
  query: string;
  /** As in the contract's `SearchPage.matchedWordIndexes`. */
  wordIndexes: number[];
}

/** More than two lines hold. It spares the text engine the rest of a 5,000-character body. */
const excerptPattern = /^.{0,240}/u;
const maxExcerptWordCount = 60;
/** About as many words as two lines beside a thumbnail hold. */
const visibleWordCount = 8;
/** The text before a match that leaves it visible: a few words, or characters without spaces. */
const leadPattern = /(?:^| )(.{0,24})$|(.{0,10})$/u;
const unspacedScriptPattern = /[\u0e00-\u109f\u1780-\u17ff\u3041-\u9fff\uac00-\ud7a3]/;
/** Marks where emphasis starts and ends. No stored text holds a control character. */
const runSeparator = '\0';

function splitWords(text: string, maxCount?: number): string[] {
  return text.split(/[ \t\n]+/, maxCount).filter(Boolean);
}

function shortenLinks(word: string): string {
  if (!/[/:]./.test(word)) return word;
  return splitTextAtLinks(word)
    .map(({ text, href }) => (href === undefined ? text : formatLinkLabel(href)))
    .join('');
}

/** Without spaces a "word" is a whole sentence, so only the typed part of it is emphasized. */
function emphasizeWord(word: string, query: string): string {
  const typedPart = splitWords(query).find((part) => word.includes(part));
  const pattern = typedPart && unspacedScriptPattern.test(word) ? typedPart : /\P{P}(.*\P{P})?/u;
  return word.replace(pattern, `${runSeparator}$&${runSeparator}`);
}

/** Returns the first of `indexes` that the most others follow closely. */
function findPassageStart(indexes: number[]): number {
  const counts = indexes.map(
    (start) => indexes.filter((index) => index >= start && index < start + visibleWordCount).length,
  );
  return indexes[counts.indexOf(Math.max(...counts))] ?? 0;
}

function truncateExcerpt(text: string): TextRuns {
  return (excerptPattern.exec(text)?.[0] ?? '').split(runSeparator);
}

function buildMatchText({ title, body }: Post, { query, wordIndexes }: PostMatch): PostRowText {
  const titleWords = splitWords(title);
  const bodyWords = splitWords(body).map(shortenLinks);
  const bodyIndexes = wordIndexes
    .map((index) => index - titleWords.length)
    .filter((index) => index in bodyWords);
  const joinWords = (words: string[], indexes: number[]): string =>
    words
      .map((word, index) => (indexes.includes(index) ? emphasizeWord(word, query) : word))
      .join(' ');

  const startIndex = findPassageStart(bodyIndexes);
  const text = joinWords(
    bodyWords,
    bodyIndexes.filter((index) => index >= startIndex),
  );
  const fullLead = text.slice(0, Math.max(text.indexOf(runSeparator), 0));
  const lead = leadPattern.exec(fullLead)?.slice(1).join('') ?? '';
  return {
    title: joinWords(titleWords, wordIndexes).split(runSeparator),
    excerpt: truncateExcerpt((lead === fullLead ? '' : '…') + lead + text.slice(fullLead.length)),
  };
}

/** Returns a row's title and the start of its body or, for a search result, the matched passage. */
export function buildRowText(post: Post, match?: PostMatch): PostRowText {
  if (match) return buildMatchText(post, match);
  const words = splitWords(post.body, maxExcerptWordCount);
  return { title: [post.title], excerpt: truncateExcerpt(words.map(shortenLinks).join(' ')) };
}

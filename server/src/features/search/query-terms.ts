/** One space-separated word of a query, folded. */
export interface QueryWord {
  /** Its runs of letters and digits, such as `wi` and `fi`. */
  parts: string[];
  /** Its symbols, and the characters and pairs of an unspaced script. */
  unspacedTerms: string[];
}

/** One way in which a post can hold a term. */
export type TermForm =
  { type: 'lexeme' | 'prefix'; text: string } | { type: 'pair'; text: string; nextText: string };

export interface QueryTerm {
  text: string;
  /** False for a part of a word, which is required even if it reads as a stop word. */
  isWholeWord: boolean;
  forms: TermForm[];
}

/** What the database knows of the text of a form. */
export interface Lexeme {
  text: string;
  /** Null for a stop word. */
  stem: string | null;
  /** True if no post holds the text as a word. */
  isAbsent: boolean;
  /** True if the text is an optional prefix that starts a word in many posts. */
  isFrequent: boolean;
}

/** Longer texts are neither joined nor split, which bounds the size of a query. */
const MAX_COMPOUND_LENGTH = 30;
const MIN_HEAD_LENGTH = 3;
const MIN_TAIL_LENGTH = 2;

const isDigit = (character = ''): boolean => /\d/.test(character);

export function listFormTexts(form: TermForm): string[] {
  return form.type === 'pair' ? [form.text, form.nextText] : [form.text];
}

/** Lists the two-word spellings of `text`: `time table` for `timetable`, `b 214` for `b214`. */
function listPairForms(text: string): TermForm[] {
  const characters = [...text];
  if (characters.length > MAX_COMPOUND_LENGTH) return [];
  return characters.flatMap((character, index): TermForm[] => {
    const tailLength = characters.length - index;
    const digitCount = [characters[index - 1], character].filter(isDigit).length;
    // Between two letters, beside one digit, or before a group of thousands.
    const isBoundary = [
      tailLength >= MIN_TAIL_LENGTH && index >= Math.min(MIN_HEAD_LENGTH, tailLength),
      index > 0,
      tailLength === 3,
    ][digitCount];
    const head = characters.slice(0, index).join('');
    return isBoundary ? [{ type: 'pair', text: head, nextText: text.slice(head.length) }] : [];
  });
}

/** Lists the terms of a query, each also joined with its neighbors and split in two. */
export function listQueryTerms(words: QueryWord[]): QueryTerm[] {
  const allParts = words.flatMap((word) => word.parts.map((text) => ({ text, word })));
  const lastWord = words.at(-1);
  const spacedTerms = allParts.map(({ text, word }, index): QueryTerm => {
    const compound = word.parts.join('');
    const joinedTexts = [
      (allParts[index - 1]?.text ?? '') + text,
      text + (allParts[index + 1]?.text ?? ''),
      compound,
    ].filter(({ length }) => length <= MAX_COMPOUND_LENGTH);
    const isIncomplete = (form: string): boolean =>
      word === lastWord && (form === compound || (form === text && index === allParts.length - 1));
    const forms = [...new Set([text, ...joinedTexts])].map((form): TermForm => ({
      type: isIncomplete(form) ? 'prefix' : 'lexeme',
      text: form,
    }));
    return { text, isWholeWord: text === compound, forms: [...forms, ...listPairForms(text)] };
  });
  const unspacedTerms = [...new Set(words.flatMap((word) => word.unspacedTerms))].map(
    (text): QueryTerm => ({ text, isWholeWord: false, forms: [{ type: 'lexeme', text }] }),
  );
  return [...spacedTerms, ...unspacedTerms];
}

/** Lists the terms that end in a prefix, unless the index would have no other term to look up. */
export function listOptionalPrefixTerms(terms: QueryTerm[]): QueryTerm[] {
  const prefixTerms = terms.filter(({ forms }) => forms[0]?.type === 'prefix');
  return prefixTerms.length < terms.length ? prefixTerms : [];
}

/**
 * Adds each form's stem and removes the stop words, unless there is no other term. `lexemes` has
 * an entry for every text of every form.
 */
export function applyStems(terms: QueryTerm[], lexemes: Map<string, Lexeme>): QueryTerm[] {
  const requiredTerms = terms.filter(
    (term) => !term.isWholeWord || lexemes.get(term.text)?.stem !== null,
  );
  return (requiredTerms.length > 0 ? requiredTerms : terms).map((term) => ({
    ...term,
    forms: term.forms.flatMap((form): TermForm[] => {
      const stem = lexemes.get(form.text)?.stem;
      if (form.type === 'pair') {
        const isAbsent = listFormTexts(form).some((text) => lexemes.get(text)?.isAbsent);
        // "often" is no spelling of "of ten".
        return isAbsent || stem === null ? [] : [form];
      }
      return stem && stem !== form.text ? [form, { type: 'lexeme', text: stem }] : [form];
    }),
  }));
}

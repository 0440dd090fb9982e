import { hasVisibleCharacter } from '@quadwire/contract';
import unhomoglyph from 'unhomoglyph';

/** Accents have the script Inherited. Other marks, such as Devanagari's vowels, are significant. */
const INSIGNIFICANT_PATTERN =
  /[^\p{L}\p{N}\p{M}]|[\p{Script=Inherited}\p{Default_Ignorable_Code_Point}]/gu;

function removeInsignificantCharacters(text: string): string {
  return text
    .replace(INSIGNIFICANT_PATTERN, '')
    .replace(/\p{Lo}/gu, (letter) => (hasVisibleCharacter(letter) ? letter : ''))
    .replace(/(?<![\p{Lo}\p{M}])\p{M}+/gu, '');
}

/** UTS #39's skeleton, without case, accents, spaces, punctuation, symbols or invisible text. */
function computeSkeleton(name: string): string {
  const lowerCaseSkeleton = unhomoglyph(unhomoglyph(name).normalize('NFKD')).toLowerCase();
  // "I" is confusable with "l", so ignoring case makes "i" equal to both.
  return removeInsignificantCharacters(unhomoglyph(lowerCaseSkeleton)).replaceAll('i', 'l');
}

/**
 * No single order of the steps serves: Greek "ν" looks like "v" but its capital like "N", and "|"
 * is either a letter or a separator. One skeleton starts from the shapes, one from the letters.
 */
function listSkeletons(name: string): string[] {
  const letters = removeInsignificantCharacters(name).normalize('NFKD').toUpperCase();
  const skeletons = [computeSkeleton(name), computeSkeleton(letters)].filter(Boolean);
  return skeletons.length > 0 ? skeletons : [Array.from(name).filter(hasVisibleCharacter).join('')];
}

/** Returns a predicate that is true for the names that a reader could mistake for `name`. */
export function createSimilarityTest(name: string): (otherName: string) => boolean {
  const skeletons = listSkeletons(name);
  return (otherName) => listSkeletons(otherName).some((skeleton) => skeletons.includes(skeleton));
}

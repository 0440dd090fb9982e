import { MAX_IMAGE_CANDIDATE_COUNT, MIN_IMAGE_EDGE_PIXELS } from '../limits';
import type { ImageCandidate } from '../source-item';
import { resolveWebUrl } from './web-url';

/** What a document says about an image or other attachment. */
export interface ImageReference {
  url?: string;
  type?: string;
  altText?: string;
  width?: number;
  height?: number;
  className?: string;
}

const SUPPORTED_TYPE_PATTERN = /^image\/(p?jpe?g|png|webp|\*)/i;
const UNSUPPORTED_FILE_PATTERN = /\.(gif|svg|ico|avif|pdf|mp[34]|m4[av]|mov|webm)($|[?#])/i;
const DECORATION_CLASS_PATTERN = /\b(emoji|smiley|icon|avatar|logo)\b/i;
const DECORATION_URL_PATTERN =
  /[/.](pixel|beacon|spacer|1x1|favicon|icons?|emoji|(gr)?avatars?|~f?[fr])[/.?]/i;

function isPossiblePhoto({ url = '', type, width, height, className }: ImageReference): boolean {
  return (
    (type === undefined || SUPPORTED_TYPE_PATTERN.test(type)) &&
    !UNSUPPORTED_FILE_PATTERN.test(url) &&
    !DECORATION_URL_PATTERN.test(url) &&
    !DECORATION_CLASS_PATTERN.test(className ?? '') &&
    ![width, height].some((edge) => edge !== undefined && edge < MIN_IMAGE_EDGE_PIXELS)
  );
}

/** Returns the first of `references` that are not declared as tracking pixels, icons or files. */
export function selectLeadImages(
  references: ImageReference[],
  baseUrl: string | undefined,
): ImageCandidate[] {
  const altTexts = new Map<string, string | null>();
  for (const reference of references.filter(isPossiblePhoto)) {
    const url = resolveWebUrl(reference.url, baseUrl);
    if (url) altTexts.set(url, altTexts.get(url) || reference.altText || null);
  }
  return [...altTexts]
    .slice(0, MAX_IMAGE_CANDIDATE_COUNT)
    .map(([url, altText]) => ({ url, altText }));
}

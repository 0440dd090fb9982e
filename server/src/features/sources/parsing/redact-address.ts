const URL_PATTERN = /\b(https?|webcals?):\/\/[^\s<>"]*[^\s<>".,;:!?)]/gi;
const SECRET_NAME_PATTERN = /token|key|secret|auth|sig|pass/i;
/** A long run of letters and digits, unlike a word or a date. */
const RANDOM_TEXT_PATTERN = /(?=[a-z]*\d)(?=\d*[a-z])[a-z\d]{12,}/gi;

function getLocation({ host, pathname, search }: URL): string {
  return host + pathname + search;
}

/** Returns `link` without the secrets of `sourceUrl`, or '' if it cannot do without them. */
function redactLink(link: string, sourceUrl: URL): string {
  if (!URL.canParse(link)) return link;
  const url = new URL(link);
  if (getLocation(url) === getLocation(sourceUrl) || url.password !== '') return '';
  const secretNames = [...sourceUrl.searchParams]
    .filter(([name, value]) => SECRET_NAME_PATTERN.test(name) || value.match(RANDOM_TEXT_PATTERN))
    .filter(([name, value]) => url.searchParams.has(name, value))
    .map(([name]) => name);
  for (const name of secretNames) url.searchParams.delete(name);
  const secrets = (sourceUrl.pathname + sourceUrl.search).match(RANDOM_TEXT_PATTERN) ?? [];
  if (secrets.some((secret) => url.href.includes(secret))) return '';
  return secretNames.length > 0 ? url.href : link;
}

/**
 * Removes from the links in `text` the addresses `sourceUrls` and their tokens, which a private
 * feed can repeat in its items.
 */
export function redactAddress(text: string, sourceUrls: string[]): string {
  return text.replace(URL_PATTERN, (link) =>
    sourceUrls.reduce((result, sourceUrl) => redactLink(result, new URL(sourceUrl)), link),
  );
}

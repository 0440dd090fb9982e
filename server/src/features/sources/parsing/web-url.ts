const MAX_URL_LENGTH = 2000;

/** Returns the absolute http or https form of `reference` without credentials, if it has one. */
export function resolveWebUrl(reference?: string, baseUrl?: string): string | undefined {
  if (!reference?.trim() || !URL.canParse(reference, baseUrl)) return undefined;
  const url = new URL(reference, baseUrl);
  url.username = url.password = '';
  return /^https?:$/.test(url.protocol) && url.href.length <= MAX_URL_LENGTH ? url.href : undefined;
}

/**
 * Returns the base of a document's relative links, given its nested `references`, outermost first.
 * The path and query of `sourceUrl` can hold a secret, so only its origin is used.
 */
export function resolveBaseUrl(
  sourceUrl: string | undefined,
  references: (string | undefined)[] = [],
): string | undefined {
  return references.reduce(
    (baseUrl, reference) => resolveWebUrl(reference, baseUrl) ?? baseUrl,
    resolveWebUrl('/', sourceUrl),
  );
}

import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { DocumentMetadata } from '../../../infrastructure/database/tables/sources';
import { MAX_SOURCE_BYTES, SOURCE_TIMEOUT_MS } from '../limits';
import { downloadFile } from './download';

export interface SourceDocument extends DocumentMetadata {
  /** Only the parser decompresses it, so that an import holds little of the server's memory. */
  gzipBytes: Buffer;
}

const ACCEPTED_TYPES =
  'application/rss+xml, application/atom+xml, application/feed+json, text/calendar, */*;q=0.8';
const WEBCAL_PATTERN = /^webcals?:/i;
/** How a connection fails if nothing listens on the port, or a server without TLS does. */
const NO_TLS_PATTERN = /\((ECONNREFUSED|EPROTO)\)$/;

/** Returns `storedDocument` itself if the server says that it has not changed. */
export async function fetchDocument(
  sourceUrl: string,
  storedDocument?: SourceDocument,
  signal?: AbortSignal,
): Promise<SourceDocument> {
  const { url, status, headers, bytes } = await downloadFile(sourceUrl, {
    sourceUrl,
    headers: {
      Accept: ACCEPTED_TYPES,
      'If-None-Match': storedDocument?.etag,
      'If-Modified-Since': storedDocument?.lastModified,
    },
    maxBytes: MAX_SOURCE_BYTES,
    timeoutMs: SOURCE_TIMEOUT_MS,
    signal,
  });
  if (status === 304 && storedDocument) return storedDocument;
  const { 'content-type': contentType, etag, 'last-modified': lastModified } = headers;
  return { url, contentType, etag, lastModified, gzipBytes: await promisify(gzip)(bytes) };
}

/**
 * Fetches an address as an operator gives it, and returns its http or https form. webcal does not
 * say which of the two it is, so it is http only if the server has no TLS.
 */
export async function fetchFirstDocument(
  address: string,
): Promise<{ sourceUrl: string; document: SourceDocument }> {
  const httpAddress = address.trim().replace(WEBCAL_PATTERN, 'https:');
  if (!/^https?:\/\//i.test(httpAddress) || !URL.canParse(httpAddress)) {
    throw new Error('url must be a valid address that starts with https://, http:// or webcal://');
  }
  const sourceUrl = new URL(httpAddress).href;
  try {
    return { sourceUrl, document: await fetchDocument(sourceUrl) };
  } catch (error) {
    if (!/^\s*webcal:/i.test(address) || !NO_TLS_PATTERN.test((error as Error).message))
      throw error;
    return fetchFirstDocument(address.trim().replace(WEBCAL_PATTERN, 'http:'));
  }
}

import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';

import { create as createHttpClient, isAxiosError, type LookupAddressEntry } from 'axios';

import { MAX_REDIRECT_COUNT } from '../limits';
import { resolvePermittedAddresses } from './address-guard';

export interface DownloadOptions {
  /** Only its origin may have a private address, and only that gets its credentials. */
  sourceUrl: string;
  headers: Record<string, string | undefined>;
  maxBytes: number;
  /** For all redirects and the whole body. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface Download {
  /** After redirects. */
  url: string;
  status: number;
  headers: Partial<Record<string, string>>;
  bytes: Buffer;
}

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

const httpClient = createHttpClient({
  responseType: 'arraybuffer',
  headers: { 'User-Agent': 'Quadwire (campus news reader)' },
  validateStatus: null,
  // Each of these would open or reuse a connection whose address was not checked.
  maxRedirects: 0,
  proxy: false,
  httpAgent: new HttpAgent({ keepAlive: false }),
  httpsAgent: new HttpsAgent({ keepAlive: false }),
});

async function followRedirects(
  firstUrl: URL,
  { sourceUrl, headers, maxBytes, signal }: DownloadOptions,
): Promise<Download> {
  const { origin, username, password } = new URL(sourceUrl);
  let url = firstUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (url.origin === origin) Object.assign(url, { username, password });
    const addresses = (await resolvePermittedAddresses(url, origin)) as LookupAddressEntry[];
    const response = await httpClient.get<Buffer>(url.href, {
      headers,
      signal,
      maxContentLength: maxBytes,
      lookup: (_hostname, _options, callback) => callback(null, addresses),
    });
    const { status, data: bytes } = response;
    const responseHeaders = response.headers as Download['headers'];
    if (status === 200 || status === 304) {
      return { url: url.href, status, headers: responseHeaders, bytes };
    }
    if (!REDIRECT_STATUSES.includes(status) || !responseHeaders.location) {
      throw new Error(`response status must be 200, got ${status}`);
    }
    url = new URL(responseHeaders.location, url);
  }
  throw new Error(`redirect count must be at most ${MAX_REDIRECT_COUNT}`);
}

/** Describes a failed request by its code, since its own message and fields hold the address. */
function describeFailure(error: NodeJS.ErrnoException, maxBytes: number): string {
  if (error.code === undefined) return error.message;
  if (error.message.startsWith('maxContentLength')) {
    return `response size must be at most ${maxBytes} bytes`;
  }
  const hasResponded = isAxiosError(error) && Boolean(error.request?.res);
  return `${hasResponded ? 'response is cut off or corrupt' : 'request failed'} (${error.code})`;
}

/** Resolves to a response of status 200 or 304. No error names `url`. */
export async function downloadFile(url: string, options: DownloadOptions): Promise<Download> {
  const timeoutSignal = AbortSignal.timeout(options.timeoutMs);
  const signal = AbortSignal.any([timeoutSignal, options.signal ?? timeoutSignal]);
  try {
    return await followRedirects(new URL(url), { ...options, signal });
  } catch (error) {
    options.signal?.throwIfAborted();
    throw new Error(
      timeoutSignal.aborted
        ? `timeout: no complete response within ${options.timeoutMs} ms`
        : describeFailure(error as Error, options.maxBytes),
    );
  }
}

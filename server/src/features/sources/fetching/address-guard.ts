import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';

import ipaddr from 'ipaddr.js';

/** IANA allocates public IPv6 addresses from this range only. */
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** Tells whether the IP address `text` is on the internet, not loopback, private or reserved. */
export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text);
  return (
    address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE))
  );
}

/**
 * Returns the IP addresses of `url`, or throws unless they are all public or `url` is on
 * `sourceOrigin`. The caller connects to these, so a second DNS response cannot differ.
 */
export async function resolvePermittedAddresses(
  url: URL,
  sourceOrigin: string,
): Promise<LookupAddress[]> {
  if (!/^https?:$/.test(url.protocol)) {
    throw new Error(`protocol must be http: or https:, got ${url.protocol}`);
  }
  const addresses = await lookup(url.hostname.replace(/^\[|\]$/g, ''), { all: true });
  if (url.origin !== sourceOrigin && !addresses.every(({ address }) => isPublicAddress(address))) {
    throw new Error("a redirect or image must have a public address or the source's own origin");
  }
  return addresses;
}

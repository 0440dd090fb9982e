import ipaddr from 'ipaddr.js';

import type { Config } from '../../infrastructure/config';
import { createKeyedHash, hashEmail } from '../../infrastructure/identity/keyed-hash';

/** The sender of a sign-in request. Only the hashes are stored. */
export interface SignInClient {
  email: string;
  idempotencyKey: string | undefined;
  emailHash: string;
  networkHash: string;
  /** Identifies the device by its idempotency key, which nobody else knows, or else its network. */
  clientHash: string;
}

/** One IPv6 client can use any address of its /64, so the prefix counts as one address. */
function getNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

export function identifyClient(
  config: Config,
  email: string,
  ipAddress: string,
  idempotencyKey?: string,
): SignInClient {
  const networkHash = createKeyedHash(config, 'ip', getNetwork(ipAddress));
  return {
    email,
    idempotencyKey,
    emailHash: hashEmail(config, email),
    networkHash,
    clientHash: idempotencyKey ? createKeyedHash(config, 'client', idempotencyKey) : networkHash,
  };
}

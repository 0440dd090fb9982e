import { SIGN_IN_CODE_RESEND_SECONDS } from '@quadwire/contract';
import ipaddr from 'ipaddr.js';

import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { createKeyedHash, hashEmail } from '../../infrastructure/identity/keyed-hash';
import type { RateLimitHit } from '../../infrastructure/rate-limits/rate-limit';

const NAME_PREFIX = 'sign-in-';
const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

export interface SignInClient {
  email: string;
  ipAddress: string;
}

type Scope = 'address' | 'network' | 'total';
type Rule = [scope: Scope, maxCount: number, windowSeconds: number, message: string];

/** One IPv6 client can use any address of its /64, so the prefix counts as one address. */
function getNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

function createHits(
  config: Config,
  client: SignInClient,
  action: 'code' | 'guess',
  rules: Rule[],
): RateLimitHit[] {
  const subjects: Record<Scope, string> = {
    address: hashEmail(config, client.email),
    network: createKeyedHash(config, 'ip', getNetwork(client.ipAddress)),
    total: '',
  };
  return rules.map(([scope, maxCount, windowSeconds, message]) => {
    const name = `${NAME_PREFIX}${action}-${scope}-${windowSeconds}`;
    const limit = { name, maxCount, windowSeconds, message, contactEmail: config.contactEmail };
    return { limit, subject: subjects[scope] };
  });
}

export function listCodeRequestHits(config: Config, client: SignInClient): RateLimitHit[] {
  const { maxCodeRequestsPerIp, maxCodeRequestsTotal } = config;
  return createHits(config, client, 'code', [
    ['address', 1, SIGN_IN_CODE_RESEND_SECONDS, 'We just sent a code to this address.'],
    ['address', 5, HOUR_SECONDS, 'Too many codes were sent to this address.'],
    ['network', maxCodeRequestsPerIp, 10 * MINUTE_SECONDS, 'Too many sign-ins from your network.'],
    ['total', maxCodeRequestsTotal, HOUR_SECONDS, 'Too many people are signing in right now.'],
  ]);
}

export function listWrongGuessHits(config: Config, client: SignInClient): RateLimitHit[] {
  const { maxWrongGuessesPerIp, maxWrongGuessesTotal } = config;
  return createHits(config, client, 'guess', [
    ['address', 5, 15 * MINUTE_SECONDS, 'Too many wrong codes for this address.'],
    ['address', 10, 24 * HOUR_SECONDS, 'Too many wrong codes for this address in one day.'],
    ['network', maxWrongGuessesPerIp, HOUR_SECONDS, 'Too many wrong codes from your network.'],
    ['total', maxWrongGuessesTotal, HOUR_SECONDS, 'Sign-in is paused to keep accounts safe.'],
  ]);
}

/** Clears the limits of the address with `emailHash`, or every sign-in limit without it. */
export async function resetSignInLimits(database: Database, emailHash?: string): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('rateLimits')
    .where('key', '~', `^${NAME_PREFIX}.*:${emailHash ?? ''}`)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

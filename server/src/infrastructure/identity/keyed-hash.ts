import { createHmac } from 'node:crypto';

import type { Config } from '../config';

type HashConfig = Pick<Config, 'authSecret'>;

/** HMAC-SHA-256 under `AUTH_SECRET`. `purpose` keeps equal values of different kinds apart. */
export function createKeyedHash(
  { authSecret }: HashConfig,
  purpose: 'client' | 'code' | 'email' | 'ip' | 'session',
  value: string,
): string {
  return createHmac('sha256', authSecret).update(`${purpose}:${value}`).digest('base64url');
}

/** Identifies a normalized `email` in rows that remain after its account, without storing it. */
export function hashEmail(config: HashConfig, email: string): string {
  return createKeyedHash(config, 'email', email);
}

import { existsSync } from 'node:fs';
import { isIP } from 'node:net';

import { UPLOAD_TIMEOUT_MS } from '@quadwire/contract';
import ipaddr from 'ipaddr.js';
import { array, number, object, string, ValidationError } from 'yup';
import type { AnyObject, InferType, NumberSchema, Schema, StringSchema } from 'yup';

import { resolveTimeZone } from './time-zone';

const REQUIRED_MESSAGE = 'is required';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'fatal', 'silent'];
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];
/** Values that can hold a credential are left out of error messages. */
const SECRET_VARIABLES = ['DATABASE_URL', 'SMTP_URL', 'AUTH_SECRET', 'PUSH_GATEWAY_URL'];

function createUrlField(...schemes: string[]): StringSchema {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  return string().test({
    message: `must be a valid URL that starts with ${prefixes.join(' or ')}`,
    skipAbsent: true,
    test: (url = '') => URL.canParse(url) && prefixes.some((prefix) => url.startsWith(prefix)),
  });
}

function createNumberField(min: number, max: number): NumberSchema {
  const message = `must be an integer from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

function createListField(
  description: string,
  isValidItem: (item: string) => boolean,
  defaultItems?: string[],
): Schema<string[], AnyObject, string[] | undefined, 'd' | ''> {
  return array(string().defined())
    .default(defaultItems)
    .transform((_coerced, text: string) => text.toLowerCase().match(/[^\s,]+/g) ?? undefined)
    .required(REQUIRED_MESSAGE)
    .test({
      message: `must be a comma-separated list of ${description}`,
      skipAbsent: true,
      test: (items) => items.every(isValidItem),
    });
}

/** Each key is the camelCase form of an environment variable. */
const configSchema = object({
  databaseUrl: string()
    .required(REQUIRED_MESSAGE)
    .matches(/^postgres(ql)?:\/\//, 'must be a URL that starts with postgres://')
    // It would replace the pool's own options, and times would no longer be formatted in UTC.
    .matches(/^(?!.*[?&]options=)/, 'must not set options; use ALTER ROLE ... SET'),
  smtpUrl: createUrlField('smtp', 'smtps').required(REQUIRED_MESSAGE),
  mailFrom: string()
    .required(REQUIRED_MESSAGE)
    .matches(/^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, {
      message: 'must be an e-mail address, alone or as Name <address>',
    }),
  allowedEmailDomains: createListField('domains without @, each optionally after *.', (domain) =>
    /^(\*\.)?[a-z\d-]+(\.[a-z\d-]+)+$/.test(domain),
  ),
  authSecret: string().required(REQUIRED_MESSAGE).min(32, 'must have at least ${min} characters'),
  mediaDirectory: string().required(REQUIRED_MESSAGE),
  publicUrl: createUrlField('https', 'http')
    .transform((url: string) => url.replace(/\/+$/, ''))
    .required(REQUIRED_MESSAGE)
    .matches(/^\w+:\/\/[^/?#@]+$/, 'must be an origin, without a path or query'),
  communityName: string().required(REQUIRED_MESSAGE),
  contactEmail: string().required(REQUIRED_MESSAGE).email('must be an e-mail address'),
  communityTimeZone: string()
    .transform((name: string) => resolveTimeZone(name) ?? name)
    .test({
      message: 'must be an IANA time zone name, such as Europe/Berlin',
      skipAbsent: true,
      test: (name = '') => resolveTimeZone(name) !== null,
    }),
  searchLanguage: string().lowercase().default('english'),

  host: string().default('127.0.0.1'),
  port: createNumberField(0, 65_535).default(3000),
  trustProxy: createListField(
    `IP addresses, CIDR ranges, ${PROXY_RANGE_NAMES.join(', ')}`,
    (range) => PROXY_RANGE_NAMES.includes(range) || isIP(range) > 0 || ipaddr.isValidCIDR(range),
    ['loopback'],
  ),
  logLevel: string().lowercase().oneOf(LOG_LEVELS, 'must be one of ${values}').default('info'),
  metricsPort: createNumberField(0, 65_535),

  databasePoolSize: createNumberField(2, 500).default(10),
  maxQueuedQueries: createNumberField(1, 100_000).default(1000),
  statementTimeoutMs: createNumberField(100, 600_000).default(5000),
  requestTimeoutMs: createNumberField(100, 600_000).default(UPLOAD_TIMEOUT_MS),
  // The app abandons a request after 8 s.
  smtpTimeoutMs: createNumberField(100, 7000).default(6000),

  maxCodeRequestsPerIp: createNumberField(1, 100_000).default(3000),
  maxWrongGuessesPerIp: createNumberField(1, 100_000).default(900),
  maxCodeRequestsTotal: createNumberField(1, 100_000).default(20_000),
  maxWrongGuessesTotal: createNumberField(1, 100_000).default(1800),

  pushGatewayUrl: createUrlField('https', 'http'),
  appBundleId: string()
    .matches(/^[a-z][\w-]*(\.[\w-]+)+$/i, 'must be a reverse domain name')
    .when(['pushGatewayUrl', 'appleTeamId', 'androidCertSha256'], {
      is: (...values: (string | string[] | undefined)[]) => values.some((value) => value?.length),
      then: (field) =>
        field.required('is required with PUSH_GATEWAY_URL, APPLE_TEAM_ID or ANDROID_CERT_SHA256'),
    }),
  appleTeamId: string()
    .uppercase()
    .matches(/^[A-Z\d]{10}$/, 'must be 10 letters and digits'),
  androidCertSha256: createListField(
    'fingerprints of 32 colon-separated bytes',
    (fingerprint) => /^[\da-f]{2}(:[\da-f]{2}){31}$/.test(fingerprint),
    [],
  ),
  appStoreUrl: createUrlField('https'),
  playStoreUrl: createUrlField('https'),
  minimumAppVersion: string().matches(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.2.0'),
});

export type Config = InferType<typeof configSchema>;

export function getVariableName(key: string): string {
  return key.replace(/[A-Z]/g, '_$&').toUpperCase();
}

/** Treats an empty variable as unset. Throws one error that names every invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const values = Object.fromEntries(
    Object.keys(configSchema.fields).map((key) => [
      key,
      environment[getVariableName(key)]?.trim() || undefined,
    ]),
  );
  try {
    return configSchema.validateSync(values, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const lines = Object.entries(values).flatMap(([key, value]) => {
      const failure = error.inner.find(({ path }) => path === key);
      const name = getVariableName(key);
      const valueText = value && !SECRET_VARIABLES.includes(name) ? `, got "${value}"` : '';
      return failure ? `  ${name} ${failure.message}${valueText}` : [];
    });
    throw new Error(['invalid configuration (see .env.example):', ...lines].join('\n'));
  }
}

/** Reads the process's environment, completed by `.env` in the working directory. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function loadConfig(): Config {
  return parseConfig(loadEnvironment());
}

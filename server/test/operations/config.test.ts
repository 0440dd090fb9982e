import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { EXAMPLE_ENVIRONMENT } from '../../../dev/server-environment';
import { getVariableName, parseConfig } from '../../src/infrastructure/config';

const ENVIRONMENT = {
  ...EXAMPLE_ENVIRONMENT,
  DATABASE_URL: 'postgres:///quadwire?host=/run/postgresql',
  SMTP_URL: 'smtp://mail.example.edu:587',
  MEDIA_DIRECTORY: 'media',
};

test('the defaults expose nothing', () => {
  const config = parseConfig({ ...ENVIRONMENT, PORT: '', PUSH_GATEWAY_URL: ' ' });
  expect(config).toMatchObject({ host: '127.0.0.1', port: 3000, trustProxy: ['loopback'] });
  expect([config.metricsPort, config.pushGatewayUrl]).toEqual([undefined, undefined]);
});

test('values are normalized', () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    ALLOWED_EMAIL_DOMAINS: ' Example.EDU, *.example.edu,',
    PUBLIC_URL: 'https://news.example.edu/',
    TRUST_PROXY: '10.0.0.0/8, ::1',
  });
  expect(config).toMatchObject({
    allowedEmailDomains: ['example.edu', '*.example.edu'],
    publicUrl: 'https://news.example.edu',
    trustProxy: ['10.0.0.0/8', '::1'],
  });
});

test('one error names every missing variable', () => {
  for (const name of Object.keys(ENVIRONMENT)) {
    expect(() => parseConfig({})).toThrow(`${name} is required`);
  }
});

test.each([
  ['ALLOWED_EMAIL_DOMAINS', '*'],
  ['ALLOWED_EMAIL_DOMAINS', '*.edu'],
  ['ALLOWED_EMAIL_DOMAINS', ','],
  ['MAIL_FROM', 'Quadwire'],
  ['COMMUNITY_TIME_ZONE', 'Europe/Campus'],
  ['COMMUNITY_TIME_ZONE', 'BST'],
  ['PUBLIC_URL', 'news.example.edu'],
  ['PUBLIC_URL', 'https://example.edu/news'],
  ['CONTACT_EMAIL', 'help desk'],
  ['PORT', '80a'],
  ['MINIMUM_APP_VERSION', '1.2'],
  ['TRUST_PROXY', 'true'],
  ['APP_STORE_URL', 'javascript:alert(1)'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
])('%s=%s is rejected by name and value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...ENVIRONMENT, [name]: value });
  expect(parseInvalidConfig).toThrow(`  ${name} `);
  expect(parseInvalidConfig).toThrow(`got "${value}"`);
});

test.each(['DATABASE_URL', 'SMTP_URL', 'AUTH_SECRET'])('an invalid %s is not echoed', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: 'hunter2' })).toThrow(
    new RegExp(`^(?!.*hunter2).*${name} must`, 's'),
  );
});

test("DATABASE_URL cannot replace the sessions' options, which set UTC", () => {
  const DATABASE_URL = `${ENVIRONMENT.DATABASE_URL}&options=-c%20work_mem%3D8MB`;
  expect(() => parseConfig({ ...ENVIRONMENT, DATABASE_URL })).toThrow('must not set options');
});

test('push needs the bundle id', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, PUSH_GATEWAY_URL: 'http://127.0.0.1:8088' })).toThrow(
    'APP_BUNDLE_ID is required',
  );
});

test.each(['.env.example', 'docs/configuration.md'])('%s covers every variable', (path) => {
  const config = parseConfig({
    ...ENVIRONMENT,
    METRICS_PORT: '9464',
    PUSH_GATEWAY_URL: 'http://127.0.0.1:8088',
    APP_BUNDLE_ID: 'edu.example.quadwire',
    APPLE_TEAM_ID: 'ABCDE12345',
    COMMUNITY_TIME_ZONE: 'Europe/Berlin',
    APP_STORE_URL: 'https://apps.example.com',
    PLAY_STORE_URL: 'https://play.example.com',
  });
  const documentedNames = readFileSync(path, 'utf8').match(/\w+/g);
  const names = Object.keys(config).map(getVariableName);
  expect(names.filter((name) => !documentedNames.includes(name))).toEqual([]);
});

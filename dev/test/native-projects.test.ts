import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { PROJECT_ROOTS, runExpo } from '../expo-cli';

const PREBUILD_TIMEOUT_MS = 300_000;

let projectRoot;
beforeAll(async () => {
  // In a copy, since prebuild edits package.json and replaces a developer's ios/ and android/.
  projectRoot = await mkdtemp(join(tmpdir(), 'quadwire-test-'));
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
    await cp(join(PROJECT_ROOTS.production, name), join(projectRoot, name), { recursive: true });
  }
  await symlink(join(PROJECT_ROOTS.production, 'node_modules'), join(projectRoot, 'node_modules'));
  await runExpo(projectRoot, ['prebuild', '--no-install'], {
    APP_BUNDLE_ID: 'edu.example.quadwire',
    EXPO_PUBLIC_API_URL: 'https://news.example.edu',
    GOOGLE_SERVICES_FILE: '',
    PUBLIC_URL: 'https://news.example.edu',
  });
}, PREBUILD_TIMEOUT_MS);
afterAll(() => rm(projectRoot, { recursive: true }));

const readProjectFile = (path) => readFile(join(projectRoot, path), 'utf8');

describe('the generated iOS project', () => {
  let infoPlist;
  beforeAll(async () => {
    infoPlist = parsePlist(await readProjectFile('ios/Quadwire/Info.plist'));
  });

  test('adopts the scene life cycle', async () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    const appDelegate = await readProjectFile('ios/Quadwire/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('has a purpose string of its own for each protected API that a library links', () => {
    const ownKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && infoPlist[key].startsWith('Quadwire '),
    );
    expect(ownKeys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSRemindersFullAccessUsageDescription',
      'NSRemindersUsageDescription',
    ]);
  });

  test('requires HTTPS outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('receives links and notifications', async () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('quadwire');
    expect(parsePlist(await readProjectFile('ios/Quadwire/Quadwire.entitlements'))).toEqual({
      'aps-environment': expect.any(String),
      'com.apple.developer.associated-domains': ['applinks:news.example.edu'],
    });
  });
});

describe('the generated Android project', () => {
  let manifest;
  beforeAll(async () => {
    const manifestPath = join(projectRoot, 'android/app/src/main/AndroidManifest.xml');
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  });

  test('removes the permissions that only its libraries declare', () => {
    const listPermissions = (mergeRule) =>
      manifest.manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] === mergeRule)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(listPermissions(undefined)).toEqual(['INTERNET', 'VIBRATE']);
    expect(listPermissions('remove')).toEqual(
      expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'READ_CALENDAR', 'READ_EXTERNAL_STORAGE']),
    );
  });

  test('allows neither backups nor cleartext traffic', () => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    expect(attributes['android:allowBackup']).toBe('false');
    expect(attributes).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('opens verified post links in its one activity', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    const { data } = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
    expect(activity.$['android:launchMode']).toBe('singleTask');
    expect(data[0].$).toEqual({
      'android:scheme': 'https',
      'android:host': 'news.example.edu',
      'android:pathPrefix': '/p/',
    });
  });

  test('replaces the launch intent of a restored activity before the libraries read it', async () => {
    expect(
      await readProjectFile('android/app/src/main/java/edu/example/quadwire/MainActivity.kt'),
    ).toMatch(/savedInstanceState != null.*\s+intent = .*makeMainActivity.*\s+}\s+super\.onCreate/);
  });
});

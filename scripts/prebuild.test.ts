import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXPO, EXPO_ENV, fromRoot } from './steps.js';

const plist = createRequire(import.meta.url)('@expo/plist').default;

const SERVER = 'https://drive.example.org';
const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'nl', 'pt'];
const IOS_PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let project: string;
let manifest: string;
let info: Record<string, unknown>;

const read = (file: string) => readFile(path.resolve(project, file), 'utf8');
const expo = (args: string[], env: Record<string, string>) =>
  promisify(execFile)(process.execPath, [EXPO, ...args], {
    cwd: project,
    env: { ...process.env, ...EXPO_ENV, ...env },
  });

beforeAll(async () => {
  project = await mkdtemp(path.join(tmpdir(), 'scenic-prebuild-'));
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'locales']) {
    await cp(fromRoot('apps/mobile', name), path.join(project, name), { recursive: true });
  }
  await symlink(fromRoot('node_modules'), path.join(project, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install'], { EXPO_PUBLIC_SERVER_URL: SERVER, CI: '1' });
  manifest = await read('android/app/src/main/AndroidManifest.xml');
  info = plist.parse(await read('ios/Scenic/Info.plist'));
});

afterAll(() => rm(project, { recursive: true, force: true }));

/** Gradle merges the libraries' manifests into the app's, less what that one removes. */
async function androidPermissions(): Promise<string[]> {
  const libraries = Object.keys(JSON.parse(await read('package.json')).dependencies);
  const files = libraries
    .flatMap((name) =>
      ['', 'New'].map((suffix) => fromRoot(`node_modules/${name}/android/src/main/AndroidManifest${suffix}.xml`)),
    )
    .filter(existsSync);
  const manifests = await Promise.all(files.map(read));
  const tags = [manifest, ...manifests].join().match(/<uses-permission\s[^>]+>/g)!;
  const nameOf = (tag: string) => /name="[^"]*\.(\w+)"/.exec(tag)![1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

test('Android asks for exactly the permissions that the app uses', async () => {
  expect(await androidPermissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS runs in the background only to guide, and has no push', async () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
  expect(await read('ios/Scenic/Scenic.entitlements')).not.toContain('aps-environment');
});

test('iOS explains each permission in every language', async () => {
  // The development client's prompt for the local network is stripped from release builds by a build phase.
  const prompts = Object.keys(info).filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key));
  expect(prompts.sort()).toEqual(IOS_PROMPTS);

  const files = await Promise.all(
    LANGUAGES.map((code) => read(`ios/Scenic/Supporting/${code}.lproj/InfoPlist.strings`)),
  );
  for (const prompt of IOS_PROMPTS) {
    const texts = files.map((file) => new RegExp(`${prompt}"? = "(.+)"`).exec(file)![1]);
    expect(new Set(texts).size).toBe(LANGUAGES.length);
    expect(info[prompt]).toBe(texts[0]);
  }
});

test('links and route files open the app', async () => {
  expect(manifest).toContain('android:scheme="scenic"');
  expect(manifest).toContain('android:host="drive.example.org" android:pathPrefix="/app/"');
  expect(manifest).toContain('android:mimeType="application/gpx+xml"');
  expect(JSON.stringify(info.CFBundleURLTypes)).toContain('"scenic"');
  expect(JSON.stringify(info.CFBundleDocumentTypes)).toContain('com.topografix.gpx');
  expect(await read('ios/Scenic/Scenic.entitlements')).toContain('applinks:drive.example.org');
});

test('plain HTTP reaches a laptop from a development build, and never the internet from a release', async () => {
  expect(await read('android/app/src/debug/AndroidManifest.xml')).toContain('usesCleartextTraffic="true"');
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
});

test('a store build without an HTTPS server is refused', async () => {
  const env = {
    EAS_BUILD: 'true',
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_SERVER_URL: 'http://drive.example.org',
  };
  await expect(expo(['config'], env)).rejects.toThrow('Set EXPO_PUBLIC_SERVER_URL');
});

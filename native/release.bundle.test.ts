import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { LANGUAGES } from '@shiftlark/core/account/types';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { EXPO_CLI, QUIET_EXPO } from '../dev/expo';
import { REPOSITORY } from '../dev/settings';

const SETTINGS = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_SERVER_URL: 'https://shifts.example',
  GOOGLE_MAPS_API_KEY: '',
  GOOGLE_SERVICES_JSON: '',
  GOOGLE_SERVICES_PLIST: '',
} as const;

const output = await mkdtemp(join(tmpdir(), 'shiftlark-bundles-'));
afterAll(() => rm(output, { recursive: true, force: true }));

// Minifying and compiling to bytecode take time, and change nothing about which files are inside.
const EXPORT = [
  ...'export -p android -p ios --source-maps --no-minify --no-bytecode --output-dir'.split(' '),
  output,
];

async function expo(args: string[], settings = {}) {
  const env = { ...process.env, ...QUIET_EXPO, ...SETTINGS, ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: REPOSITORY,
    env,
  });
  return stdout;
}

async function sourcesOf(platform: string): Promise<string[]> {
  const folder = join(output, '_expo/static/js', platform);
  const maps = (await readdir(folder)).filter((name) => name.endsWith('.map'));
  expect(maps).toHaveLength(1);
  return JSON.parse(await readFile(join(folder, maps[0]!), 'utf8')).sources;
}

test(
  'both bundles hold the app and the real adapters, and nothing of dev/',
  { timeout: 10 * MINUTE_MS },
  async () => {
    await expo(EXPORT);
    for (const platform of ['android', 'ios']) {
      const sources = await sourcesOf(platform);
      expect(sources).toEqual(expect.arrayContaining(['/index.ts', '/app/App.tsx', '/native/location.ts']));
      expect(sources).toContainEqual(expect.stringContaining('/node_modules/@notifee/'));
      expect(sources.filter((path) => /^\/(dev|e2e|bench|backend|console)\//.test(path))).toEqual([]);
      expect(sources.filter((path) => /\/(pdfjs-dist|react-native-web)\/|\.test\.ts$/.test(path))).toEqual(
        [],
      );
    }
  },
);

test.each(['', 'http://shifts.example'])('no release is bundled with "%s" as its server', async (address) => {
  await expect(expo(EXPORT, { EXPO_PUBLIC_SERVER_URL: address })).rejects.toThrow(
    'A release needs EXPO_PUBLIC_SERVER_URL',
  );
});

test('the generated projects can record a route with the screen off, with no Firebase files', async () => {
  const config = JSON.parse(await expo(['config', '--type', 'introspect', '--json']));
  const { android, ios } = config._internal.modResults;
  const { application, 'uses-permission': entries } = android.manifest.manifest;
  const permissions = (entries as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(application[0].service).toContainEqual({
    $: expect.objectContaining({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    }),
  });
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });

  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
  expect(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toContain('stops when you clock out');
  expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(Object.keys(config.locales).sort()).toEqual([...LANGUAGES].sort());

  expect(config.extra).toMatchObject({
    serverUrl: 'https://shifts.example',
    hasFirebase: { android: false, ios: false },
  });
});

// Checks the bundles that `npm run build` exported and the native projects that `expo prebuild` generates.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const DIST_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const MAX_BYTECODE_SIZE_BYTES = 6_000_000;
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const REMOVED = { 'tools:node': 'remove' };
const UP_TO_API_30 = { 'android:maxSdkVersion': '30' };

/** Every permission of the main manifest, with its attributes. */
const EXPECTED_PERMISSIONS = {
  // Android 11 and earlier
  'android.permission.BLUETOOTH': {},
  'android.permission.BLUETOOTH_ADMIN': {},
  'android.permission.ACCESS_COARSE_LOCATION': UP_TO_API_30,
  'android.permission.ACCESS_FINE_LOCATION': UP_TO_API_30,
  // Android 12 and later
  'android.permission.BLUETOOTH_CONNECT': {},
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation', 'tools:targetApi': '31' },

  'android.permission.VIBRATE': {},
  // The release manifest removes it.
  'android.permission.INTERNET': {},
  'android.permission.READ_EXTERNAL_STORAGE': REMOVED,
  'android.permission.WRITE_EXTERNAL_STORAGE': REMOVED,
  'android.permission.SYSTEM_ALERT_WINDOW': REMOVED,
};

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function checkBundle(platform: 'android' | 'ios'): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(DIST_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(DIST_DIRECTORY, fileMetadata[platform].bundle);
  assert.equal(path.extname(bundlePath), '.hbc', `${bundlePath} is not Hermes bytecode`);

  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // This also proves that the paths have the form that the next check expects.
  assert.ok(sources.includes('/src/platform/ble/bleDeviceLink.ts'), `the ${platform} bundle lacks the Bluetooth link`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/.test(source));
  assert.deepEqual(forbiddenSources, [], `the ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  const sizeBytes = statSync(bundlePath).size;
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode, no development or test source`);
  assert.ok(
    sizeBytes < MAX_BYTECODE_SIZE_BYTES,
    `the ${platform} bytecode is ${sizeBytes} bytes; expected less than ${MAX_BYTECODE_SIZE_BYTES}`,
  );
}

/** Needs no SDK and no network: the `expo` package contains the template. */
function runPrebuild(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function getPermissions({ manifest }: AndroidConfig.Manifest.AndroidManifest): Record<string, object> {
  const elements = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
  return Object.fromEntries(elements.map(({ $: { 'android:name': name, ...attributes } }) => [name, attributes]));
}

async function checkAndroidManifests(androidDirectory: string): Promise<void> {
  const readManifest = (sourceSet: string): Promise<AndroidConfig.Manifest.AndroidManifest> =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(androidDirectory, 'app/src', sourceSet, 'AndroidManifest.xml'),
    );
  const mainManifest = await readManifest('main');

  assert.deepEqual(getPermissions(mainManifest), EXPECTED_PERMISSIONS);
  assert.deepEqual(getPermissions(await readManifest('release')), { 'android.permission.INTERNET': REMOVED });
  const allowBackup = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest).$['android:allowBackup'];
  assert.equal(allowBackup, 'false', `android:allowBackup is ${allowBackup}; expected false`);
  console.log('android: Bluetooth permissions by API level, no INTERNET in release, no backup');
}

function checkInfoPlist(iosDirectory: string): void {
  const plistPath = readdirSync(iosDirectory, { recursive: true, encoding: 'utf8' }).find(
    (filePath) => path.basename(filePath) === 'Info.plist',
  );
  assert.ok(plistPath !== undefined, `${iosDirectory} has no Info.plist`);
  const plist = readFileSync(path.join(iosDirectory, plistPath), 'utf8');

  assert.match(plist, /<key>NSBluetoothAlwaysUsageDescription<\/key>\s*<string>Bluetooth is used to /);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  console.log('ios: Bluetooth usage text, no background mode');
}

async function checkRelease(): Promise<void> {
  checkBundle('android');
  checkBundle('ios');

  const prebuildDirectory = mkdtempSync(path.join(tmpdir(), 'check-release-'));
  try {
    runPrebuild(prebuildDirectory);
    await checkAndroidManifests(path.join(prebuildDirectory, 'android'));
    checkInfoPlist(path.join(prebuildDirectory, 'ios'));
  } finally {
    rmSync(prebuildDirectory, { recursive: true });
  }
}

void checkRelease();

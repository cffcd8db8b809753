// Generates the Android and iOS projects in a temporary copy, which needs neither platform's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

const PROJECT_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const ANDROID_MAIN = 'android/app/src/main';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'demarc-prebuild-'));

before(() => {
  for (const name of PROJECT_INPUTS) cpSync(name, getProjectPath(name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), getProjectPath('node_modules'), 'junction');
  runTool('expo/bin/cli', ['prebuild', '--no-install'], projectDirectory);
});

after(() => rmSync(projectDirectory, { recursive: true }));

function getProjectPath(relativePath: string): string {
  return path.join(projectDirectory, relativePath);
}

function runTool(script: string, args: string[], cwd: string): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1' };
  return execFileSync(process.execPath, [path.resolve('node_modules', script), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(relativePath: string): string {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

function readInfoPlist(): Record<string, unknown> {
  return plist.parse(readProjectFile('ios/Demarc/Info.plist'));
}

function readManifest(manifestPath = getProjectPath(`${ANDROID_MAIN}/AndroidManifest.xml`)) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
}

function listLinkedModules(platform: 'android' | 'apple'): string[] {
  const output = runTool(
    'expo/bin/autolinking',
    ['resolve', '--platform', platform, '--json'],
    process.cwd(),
  );
  return JSON.parse(output).modules.map((module: { packageName: string }) => module.packageName);
}

/** What Gradle's merge gives for the npm packages. Maven dependencies, such as Play Billing, add their own. */
async function listMergedPermissions(): Promise<string[]> {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  const libraryManifestPaths = [...Object.keys(dependencies), ...listLinkedModules('android')]
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = await Promise.all([
    readManifest(),
    ...libraryManifestPaths.map((manifestPath) => readManifest(manifestPath)),
  ]);
  const permissions = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const names = new Set(permissions.map((permission) => permission['android:name']));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

test('Android declares only the permissions that the app uses', async () => {
  assert.deepEqual(await listMergedPermissions(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android declares the storage permission only up to Android 9', () => {
  assert.match(
    readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`),
    /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace="android:maxSdkVersion"/,
  );
});

test('Android backup is off', async () => {
  assert.equal((await readApplication()).$['android:allowBackup'], 'false');
});

test('Android leaves files and databases out of cloud backups and transfers', async () => {
  const resourceName = (await readApplication()).$['android:dataExtractionRules']?.replace('@', '');
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  }));

  const rules = await XML.parseXMLAsync(readProjectFile(`${ANDROID_MAIN}/res/${resourceName}.xml`));

  assert.deepEqual(JSON.parse(JSON.stringify(rules)), {
    'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
  });
});

test('Android raises the AsyncStorage limit to 256 MB', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
});

test('Android declares no background service', async () => {
  assert.equal((await readApplication()).service, undefined);
});

test('Android signs a release with the upload key when one is configured', () => {
  assert.match(
    readProjectFile('android/app/build.gradle'),
    /release\.signingConfig = android\.signingConfigs\.create\('upload'\)/,
  );
});

test('Android has an adaptive icon with a monochrome layer', () => {
  assert.match(readProjectFile(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome /);
});

test('Android has a dark splash screen', () => {
  assert.match(
    readProjectFile(`${ANDROID_MAIN}/res/values-night/colors.xml`),
    /splashscreen_background">#000000/,
  );
});

test('iOS explains each permission in the app’s own words', () => {
  const keys = Object.entries(readInfoPlist())
    .filter(([key, text]) => key.endsWith('UsageDescription') && String(text).startsWith('Demarc '))
    .map(([key]) => key);

  assert.deepEqual(keys, [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
});

test('iOS has no other permission but the one that a release build strips', () => {
  const keys = Object.entries(readInfoPlist())
    .filter(([key, text]) => key.endsWith('UsageDescription') && !String(text).startsWith('Demarc '))
    .map(([key]) => key);

  assert.deepEqual(keys, ['NSLocalNetworkUsageDescription']);
  assert.match(
    readProjectFile('ios/Demarc.xcodeproj/project.pbxproj'),
    /Delete :NSLocalNetworkUsageDescription/,
  );
});

test('iOS declares no background mode', () => {
  assert.equal(readInfoPlist().UIBackgroundModes, undefined);
});

test('iOS leaves AsyncStorage out of backups', () => {
  assert.equal(readInfoPlist().RCTAsyncStorageExcludeFromBackup, true);
});

test('iOS declares no tracking and no collected data', () => {
  const privacyManifest = plist.parse(readProjectFile('ios/Demarc/PrivacyInfo.xcprivacy'));

  assert.deepEqual(
    [privacyManifest.NSPrivacyTracking, privacyManifest.NSPrivacyCollectedDataTypes],
    [false, []],
  );
});

test('iOS has a light, a dark and a tinted icon', () => {
  const fileNames = readdirSync(getProjectPath('ios/Demarc/Images.xcassets/AppIcon.appiconset'));

  assert.equal(fileNames.filter((fileName) => fileName.endsWith('.png')).length, 3);
});

test('both platforms use the same identifier', () => {
  assert.match(readProjectFile('android/app/build.gradle'), /applicationId 'app\.demarc\.closeout'/);
  assert.match(
    readProjectFile('ios/Demarc.xcodeproj/project.pbxproj'),
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.demarc\.closeout/,
  );
});

test('the update service is off on both platforms', async () => {
  const { getMainApplicationMetaDataValue } = AndroidConfig.Manifest;

  assert.equal(
    getMainApplicationMetaDataValue(await readManifest(), 'expo.modules.updates.ENABLED'),
    'false',
  );
  assert.equal(plist.parse(readProjectFile('ios/Demarc/Supporting/Expo.plist')).EXUpdatesEnabled, false);
});

for (const [platform, expectedModules] of [
  ['android', ['pdf-renderer', 'store-billing']],
  ['apple', ['backup-exclusion', 'pdf-renderer', 'store-billing']],
] as const) {
  test(`autolinking finds the local modules for ${platform}`, () => {
    const localModules = listLinkedModules(platform).filter((name) => existsSync(`modules/${name}`));

    assert.deepEqual(localModules, expectedModules);
  });
}

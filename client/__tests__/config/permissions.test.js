import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

const CLIENT = path.resolve(__dirname, '../..');
const MODULES = path.resolve(CLIENT, '../node_modules');

const PHOTO_LIBRARY = [
  'ACCESS_MEDIA_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'WRITE_EXTERNAL_STORAGE',
];
const GRANTED_WITHOUT_ASKING = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
];

function resolveConfig(apiKey) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', GOOGLE_MAPS_API_KEY: apiKey };
  return JSON.parse(execFileSync(process.execPath, command, { cwd: CLIENT, env }));
}

/** What libraries declare in manifests of their own, which Gradle merges into the app's. */
function librariesPermissions() {
  const packagesIn = (folder) => fs.readdirSync(folder).map((name) => path.join(folder, name));
  return packagesIn(MODULES)
    .flatMap((folder) => (path.basename(folder).startsWith('@') ? packagesIn(folder) : folder))
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => [
      ...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?"(.+?)"/g),
    ])
    .map(([, name]) => name);
}

const CHECKS = {
  ios({ ios: { infoPlist } }, apiKey) {
    const prompts = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
    expect(prompts.sort()).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist.NSPhotoLibraryUsageDescription).toMatch('until you confirm');
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(infoPlist.GMSApiKey ?? '').toBe(apiKey);
  },

  android({ android }, apiKey) {
    const { application, 'uses-permission': entries } = android.manifest.manifest;
    const namesOf = (some) => some.map(({ $ }) => $['android:name']);
    const removed = namesOf(entries.filter(({ $ }) => $['tools:node'] === 'remove'));
    const asked = [...new Set([...namesOf(entries), ...librariesPermissions()])]
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace('android.permission.', ''))
      .filter((name) => !GRANTED_WITHOUT_ASKING.includes(name));
    expect(asked.sort()).toEqual(PHOTO_LIBRARY);

    const [{ $: attributes, 'meta-data': metadata }] = application;
    expect(attributes['android:allowBackup']).toBe('false');
    expect(attributes['android:supportsRtl']).toBe('false');
    const keyEntry = metadata.find(({ $ }) => $['android:name'].endsWith('geo.API_KEY'));
    expect(keyEntry?.$['android:value'] ?? '').toBe(apiKey);
  },
};

test.each(['', 'test-key'])(
  'the app asks for the photo library and nothing else, with the Google key %j',
  (apiKey) => CHECKS[Platform.OS](resolveConfig(apiKey)._internal.modResults, apiKey),
);

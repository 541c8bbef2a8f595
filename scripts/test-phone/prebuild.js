// Generates both native projects, which needs no SDK, and reads what they would ask of the user.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { CLIENT, ERRORS_ONLY, expo } from '../setup/expo.js';
import { ROOT } from '../setup/run.js';

const INPUTS = ['app.json', 'app.config.js', 'package.json', 'assets/icons'];
const TEMPLATE = path.join(ROOT, 'node_modules/expo/template.tgz');
const MAPS_KEY = 'a-maps-key';

/** In a copy, so that a developer's own `client/ios` and `client/android` are left alone. */
function generateProjects(folder) {
  const app = path.join(folder, 'app');
  for (const input of INPUTS) {
    fs.cpSync(path.join(CLIENT, input), path.join(app, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  // Google's map is on, since its step is the one that can add a text about location.
  expo(['prebuild', app, '--no-install', '--template', TEMPLATE], {
    env: { GOOGLE_MAPS_API_KEY: MAPS_KEY },
    stdio: ERRORS_ONLY,
  });
  return (file) => fs.readFileSync(path.join(app, file), 'utf8');
}

const listElements = (xml, tag) =>
  Array.from(new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tag));

function checkIos(read) {
  const plist = read('ios/TripRoute/Info.plist');
  const findText = (key) => plist.match(`<key>${key}</key>\\s*<string>(.*)</string>`)?.[1];
  const keys = listElements(plist, 'key').map(({ textContent }) => textContent);
  assert.deepEqual(keys.filter((key) => /UsageDescription|Location|Background/.test(key)).sort(), [
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.match(findText('NSPhotoLibraryUsageDescription'), /until you confirm/);
  assert.match(findText('NSPhotoLibraryAddUsageDescription'), /videos and posters/);
  assert.equal(findText('GMSApiKey'), MAPS_KEY);
  const project = read('ios/TripRoute.xcodeproj/project.pbxproj');
  assert.match(project, /IPHONEOS_DEPLOYMENT_TARGET = "?16\.4/);
  assert.equal(JSON.parse(read('ios/Podfile.properties.json'))['ios.deploymentTarget'], '16.4');
}

function checkAndroid(read) {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const fates = Object.fromEntries(
    listElements(manifest, 'uses-permission').map((entry) => [
      entry.getAttribute('android:name').replace('android.permission.', ''),
      entry.getAttribute('tools:node') || 'ask',
    ]),
  );
  const aboutLocation = Object.entries(fates).filter(([name]) => name.includes('LOCATION'));
  assert.deepEqual(Object.fromEntries(aboutLocation), {
    ACCESS_COARSE_LOCATION: 'remove',
    ACCESS_FINE_LOCATION: 'remove',
    ACCESS_MEDIA_LOCATION: 'ask',
  });
  assert.deepEqual([fates.READ_MEDIA_IMAGES, fates.READ_MEDIA_VIDEO], ['ask', 'ask']);
  assert.deepEqual([fates.CAMERA, fates.RECORD_AUDIO], ['remove', 'remove']);
  const [application] = listElements(manifest, 'application');
  assert.equal(application.getAttribute('android:allowBackup'), 'false');
}

export function check(folder) {
  const read = generateProjects(folder);
  checkIos(read);
  checkAndroid(read);
  console.log('Both native projects ask for photos, and not for location.');
}

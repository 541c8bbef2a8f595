// Draws the photos behind "Try sample photos" into client/assets/samples.bin: three days on the Bay
// of Naples, with a ferry, a hike, a camera left on home time and two pictures from a chat.
import fs from 'node:fs';
import path from 'node:path';
import { makePhoto } from '../../test-support/flows/photos.js';
import { ROOT } from '../setup/run.js';
import { listStarts, packColumns } from './places/packColumns.js';
import { drawScene } from './samples/scenes.js';

const WIDTH = 1000;
const CAMERA_HOURS_SLOW = 6;

// Day of May, time, scene, latitude, longitude, altitude.
const PHONE = [
  [8, '11:10', 'town', 40.8359, 14.2488, 20],
  [8, '12:05', 'town', 40.8386, 14.2495, 25],
  [8, '15:40', 'harbour', 40.8283, 14.2476, 5],
  [8, '19:20', 'bay', 40.8305, 14.2465, 5],
  [9, '08:25', 'bay', 40.8377, 14.2548, 3],
  [9, '09:45', 'harbour', 40.5563, 14.2395, 4],
  [9, '10:35', 'town', 40.5507, 14.2429, 140],
  [9, '11:20', 'rocks', 40.5474, 14.2437, 100],
  [9, '12:25', 'trail', 40.5462, 14.2128, 330],
  [9, '13:30', 'trail', 40.5428, 14.2085, 260],
  [9, '14:40', 'rocks', 40.5368, 14.1995, 40],
  [10, '10:15', 'harbour', 40.6296, 14.3758, 6],
  [10, '11:05', 'town', 40.6262, 14.3757, 50],
  [10, '14:30', 'ruins', 40.7494, 14.4848, 35],
  [10, '15:45', 'ruins', 40.7512, 14.4952, 25],
  [10, '18:10', 'ruins', 40.7489, 14.4885, 30],
];
// Each a few minutes after the phone's photo of this index.
const CAMERA = [1, 3, 5, 7, 9, 12, 13, 14];
const CHAT = [
  ['IMG-20260508-WA0004.jpg', 'bay', 13],
  ['IMG-20260508-WA0007.jpg', 'town', 19],
];

const readClock = (day, time, minutesLater = 0) =>
  new Date(Date.parse(`2026-05-${String(day).padStart(2, '0')}T${time}Z`) + minutesLater * 60_000)
    .toISOString()
    .slice(0, 19);

const draw = (name, scene, hour, facts) =>
  makePhoto({ name, svg: drawScene(scene, hour, name, WIDTH), camera: null, ...facts });

const photos = await Promise.all([
  ...PHONE.map(([day, time, scene, lat, lon, altitudeM], at) =>
    draw(`IMG_${4101 + at}.JPG`, scene, parseInt(time), {
      ...{ lat, lon, altitudeM, camera: 'Phone' },
      ...{ localTime: readClock(day, time), utcOffset: '+02:00' },
    }),
  ),
  ...CAMERA.map((beside, at) => {
    const [day, time, scene] = PHONE[beside];
    const localTime = readClock(day, time, 2 + (at % 3) - 60 * CAMERA_HOURS_SLOW);
    return draw(`DSC_${7301 + at}.JPG`, scene, parseInt(time), {
      localTime,
      camera: 'Pocket camera',
    });
  }),
  ...CHAT.map(([name, scene, hour]) => draw(name, scene, hour)),
]);

const files = photos.map(({ buffer }) => buffer);
const bytes = packColumns({
  names: photos.map(({ name }) => name),
  starts: listStarts(files),
  bytes: new Uint8Array(Buffer.concat(files)),
});
fs.writeFileSync(path.join(ROOT, 'client/assets/samples.bin'), bytes);
console.log(
  `client/assets/samples.bin: ${photos.length} photos, ${Math.round(bytes.length / 1000)} kB`,
);

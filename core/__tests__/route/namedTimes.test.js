import { readCapture } from '#core/route';
import { makeTrip, photo, ROME } from '../support/trips.js';

const CLOCK = Date.UTC(2024, 5, 12, 22, 15, 30);
const NOTHING = { wallClock: null, utc: null, namedDay: null };

test.each([
  'a/IMG_20240612_221530.jpg',
  'IMG20240612221530.jpg',
  '20240612_221530(0).heic',
  'VID_20240612_221530~2.mp4',
  '2024-06-12 22.15.30.jpg',
  'DJI_20240612221530_0001_D.JPG',
  'WIN_20240612_22_15_30_Pro.jpg',
  'Rome IMG_20240612_221530_001.jpg',
  'Screenshot 2024-06-12 at 10.15.30\u202fPM.png',
])('%s gives a wall clock', (name) => {
  expect(readCapture({ name })).toMatchObject({ ...NOTHING, wallClock: CLOCK });
});

test.each(['PXL_20240612_221530123.MP.jpg', '20240612_221530000_iOS.heic'])(
  '%s is in UTC',
  (name) => {
    expect(readCapture({ name })).toMatchObject({ ...NOTHING, utc: CLOCK });
  },
);

test.each([
  'IMG-20240612-WA0007.jpg',
  'WhatsApp Image 2024-06-12 at 22.15.30.jpeg',
  '00000012-PHOTO-2024-06-12-22-15-30.jpg',
  'signal-2024-06-12-221530.jpg',
  'photo_2024-06-12_22-15-30.jpg',
  'photo_7@12-06-2024_22-15-30.jpg',
  'IMG_20240612_221530_482.jpg',
  'mmexport1718230530000.jpg',
])('%s gives only a day', (name) => {
  expect(readCapture({ name })).toMatchObject({ ...NOTHING, namedDay: '2024-06-12' });
});

test.each([
  'IMG_2024.jpg',
  'IMG_20241345_221530.jpg',
  'IMG_19800612_221530.jpg',
  'SAVE_20240612_221530.jpg',
  '2024-06-12 22.15.30/beach.jpg',
])('%s says nothing', (name) => {
  expect(readCapture({ name })).toMatchObject(NOTHING);
});

test('what the file says wins over its name', () => {
  const reading = { name: 'IMG-20200101-WA0001.jpg', utcTime: '2024-06-12T22:15:30Z' };
  expect(readCapture(reading)).toMatchObject({ ...NOTHING, utc: CLOCK });
});

test("a camera's name places a photo by time, and a chat picture waits in the tray", () => {
  const trip = makeTrip(
    photo('a', '1 10:00', ROME),
    photo('b', null, null, { name: 'IMG_20260501_110000.jpg' }),
    photo('c', null, null, { name: 'IMG-20260501-WA0001.jpg' }),
  );
  expect(trip.layout()).toBe('ab | c');
  expect(trip.item('c')).toMatchObject({ takenAt: null, namedDay: '2026-05-01' });
});

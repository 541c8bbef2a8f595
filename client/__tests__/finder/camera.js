import { library } from '../../__mocks__/expo-media-library/library';

export const MUNICH = { latitude: 48.137, longitude: 11.575 };
export const ROME = { latitude: 41.9, longitude: 12.48 };
export const PARIS = { latitude: 48.857, longitude: 2.352 };

/** Adds a photo taken at a wall clock such as "2025-05-03T10:00:00", two hours east of UTC. */
export const takePhoto = (clock, location, more) =>
  library.add({
    creationTime: Date.parse(`${clock}+02:00`),
    tags: { DateTimeOriginal: clock.replaceAll('-', ':').replace('T', ' ') },
    location,
    width: 32,
    height: 24,
    ...more,
  });

/** `perDay` photos, ten seconds apart, on each day from a first date on. */
export function takePhotos(firstDate, location, { days = 1, everyDays = 1, perDay = 2 } = {}) {
  for (let day = 0; day < days; day += everyDays) {
    for (let at = 0; at < perDay; at += 1) {
      const clock = Date.parse(`${firstDate}T10:00Z`) + day * 86_400_000 + at * 10_000;
      takePhoto(new Date(clock).toISOString().slice(0, 19), location);
    }
  }
}

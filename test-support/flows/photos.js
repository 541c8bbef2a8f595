import sharp from 'sharp';
import { drawScenery } from './scenery.js';

function degreesMinutesSeconds(value) {
  const millis = Math.round(Math.abs(value) * 3_600_000);
  const [degrees, minutes] = [Math.floor(millis / 3_600_000), Math.floor(millis / 60_000) % 60];
  return `${degrees}/1 ${minutes}/1 ${millis % 60_000}/1000`;
}

const gpsTags = (lat, lon, altitudeM) => ({
  GPSLatitudeRef: lat < 0 ? 'S' : 'N',
  GPSLatitude: degreesMinutesSeconds(lat),
  GPSLongitudeRef: lon < 0 ? 'W' : 'E',
  GPSLongitude: degreesMinutesSeconds(lon),
  ...(altitudeM && { GPSAltitudeRef: '0', GPSAltitude: `${altitudeM}/1` }),
});

const timeTags = (localTime, utcOffset) => ({
  DateTimeOriginal: localTime.replaceAll('-', ':').replace('T', ' ').padEnd(19, ':00'),
  ...(utcOffset && { OffsetTimeOriginal: utcOffset }),
});

/**
 * A real JPEG as Playwright's `{ name, mimeType, buffer }`, with a picture of its own.
 * `localTime` is like "2025-05-03T10:00:00". Without it, or without `lat`, those tags are left out.
 */
export async function makePhoto({
  name,
  localTime,
  utcOffset,
  lat,
  lon,
  altitudeM,
  camera = 'Wanderer 5',
  width = 800,
  height = 600,
  svg = drawScenery(`${name} ${localTime}`, width, height),
}) {
  const buffer = await sharp(Buffer.from(svg))
    .withExif({
      IFD0: camera ? { Model: camera } : {},
      IFD2: localTime ? timeTags(localTime, utcOffset) : {},
      IFD3: Number.isFinite(lat) ? gpsTags(lat, lon, altitudeM) : {},
    })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** `count` photos at one spot, five minutes apart from `localTime` on, named NAME-1.jpg and up. */
export function makePhotos(count, { name, localTime, ...rest }) {
  const timeOf = (at) => new Date(Date.parse(`${localTime}Z`) + at * 300_000).toISOString();
  const photoAt = (_, at) =>
    makePhoto({ ...rest, name: `${name}-${at + 1}.jpg`, localTime: timeOf(at).slice(0, 19) });
  return Promise.all(Array.from({ length: count }, photoAt));
}

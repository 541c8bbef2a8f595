// One picture in every format, stored on its side as a phone stores it. Upright, it is tall, red
// above and blue below.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { box, concat, words } from '../mediaFiles.js';

const QUARTER_TURN = words(0, 1 << 16, 0, -1 << 16, 0);
const halves = (...numbers) => concat(...numbers.map((number) => words(number).subarray(2)));

const sideways = (width = 640) =>
  sharp(
    Buffer.from(`<svg width="${width}" height="${width * 0.75}">
      <rect width="100%" height="100%" fill="blue" /><rect width="50%" height="100%" fill="red" />
    </svg>`),
  ).removeAlpha();

async function encode(folder, name, options, width) {
  const file = path.join(folder, name);
  const command = `-v error -y -f png_pipe -i - -pix_fmt yuv420p ${options}`.split(' ');
  execFileSync('ffmpeg', [...command, file], { input: await sideways(width).png().toBuffer() });
  const bytes = fs.readFileSync(file);
  fs.rmSync(file);
  return bytes;
}

async function video(folder, name) {
  const bytes = await encode(folder, name, '-c:v libx264 -vf loop=29:1');
  bytes.set(QUARTER_TURN, bytes.lastIndexOf('tkhd') + 44);
  return bytes;
}

function readContent(bytes, type) {
  const at = bytes.lastIndexOf(type);
  return bytes.subarray(at + 4, at - 4 + bytes.readUInt32BE(at - 4));
}

/** HEVC frames as a HEIC's two items: the photo, and its thumbnail. */
async function heic(folder) {
  const images = [];
  for (const width of [640, 320]) {
    const movie = await encode(folder, 'frame.mp4', '-c:v libx265 -x265-params log-level=0', width);
    images.push({ width, setup: readContent(movie, 'hvcC'), data: readContent(movie, 'mdat') });
  }
  const each = (make) => images.map((image, at) => concat(...make(image, at + 1)));
  const properties = each(({ setup, width }) => [
    box('hvcC', setup),
    box('ispe', words(0, width, width * 0.75)),
  ]);
  const links = each((_, id) => [halves(id), [3, 0x80 + 2 * id - 1, 2 * id, 0x85]]);
  const head = (dataAt) =>
    concat(
      box('ftyp', 'heic', words(0), 'mif1heic'),
      box(
        'meta',
        words(0),
        box('hdlr', words(0, 0), 'pict', Buffer.alloc(13)),
        box('pitm', words(0), halves(1)),
        box(
          'iinf',
          words(0),
          halves(2),
          ...each((_, id) => [box('infe', words(2 << 24), halves(id, 0), 'hvc1\0')]),
        ),
        box('iref', words(0), box('thmb', halves(2, 1, 1))),
        box(
          'iprp',
          box('ipco', ...properties, box('irot', [3])),
          box('ipma', words(0, 2), ...links),
        ),
        box(
          'iloc',
          words(0),
          halves(0x4400, 2),
          ...each(({ data }, id) => [
            halves(id, 0, 1),
            words(dataAt + (id - 1) * images[0].data.length, data.length),
          ]),
        ),
      ),
    );
  return concat(head(head(0).length + 8), box('mdat', ...images.map(({ data }) => data)));
}

/** Writes the picture into a folder in all seven formats, and returns the files' names. */
export async function writeEveryFormat(folder) {
  fs.mkdirSync(folder, { recursive: true });
  const photo = (format) => sideways().withMetadata({ orientation: 6 }).toFormat(format).toBuffer();
  const files = {
    'a.jpg': await photo('jpeg'),
    'b.png': await photo('png'),
    'c.webp': await photo('webp'),
    'd.avif': await photo('avif'),
    'e.HEIC': await heic(folder),
    'f.mp4': await video(folder, 'f.mp4'),
    'g.MOV': await video(folder, 'g.mov'),
  };
  for (const [name, bytes] of Object.entries(files))
    fs.writeFileSync(path.join(folder, name), bytes);
  return Object.keys(files);
}

/** Which way up an image lies: 'tall, red above blue' when it is upright. */
export async function inspectPicture(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).resize(1, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const hueAt = (at) => {
    const lean = pixels[at] - pixels[at + 2];
    return (lean > 100 && 'red') || (lean < -100 && 'blue') || 'mixed';
  };
  return `${height > width ? 'tall' : 'wide'}, ${hueAt(0)} above ${hueAt(3)}`;
}

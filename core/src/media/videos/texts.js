import { latin1, toDataView } from '../bytes.js';
import { readBody, boxesIn, boxOfType } from './boxes.js';

const MAX_TEXT_BYTES = 200;

async function textIn(file, box, skip) {
  const length = Math.min(box.end - box.start - skip, MAX_TEXT_BYTES);
  return latin1(await file.read(box.start + skip, length)).split('\0')[0];
}

async function readValue(file, item) {
  const data = boxOfType(await boxesIn(file, item), 'data');
  return data && textIn(file, data, 8);
}

/** The children of a `meta` box, which in MP4 (but not in QuickTime) begins with a version. */
export async function metaBoxes(file, meta) {
  const hasVersion = (await file.read(meta.start, 4)).every((byte) => byte === 0);
  return boxesIn(file, { ...meta, start: meta.start + (hasVersion ? 4 : 0) });
}

// An entry's type is a name such as "©day", or its number in the table of keys.
async function listedTexts(file, meta) {
  const boxes = await metaBoxes(file, meta);
  const [keys, list] = [boxOfType(boxes, 'keys'), boxOfType(boxes, 'ilst')];
  const keyBoxes = keys ? await boxesIn(file, { ...keys, start: keys.start + 8 }) : [];
  const texts = [];
  for (const item of list ? await boxesIn(file, list) : []) {
    const key = keyBoxes[toDataView(await file.read(item.start - 4, 4)).getUint32(0) - 1];
    const name = key ? latin1(await readBody(file, key)) : item.type;
    texts.push([name.replace('com.apple.quicktime.', ''), await readValue(file, item)]);
  }
  return texts;
}

// A user data text begins with its length and language, though some cameras leave both out.
async function userText(file, box) {
  const [high, low] = await file.read(box.start, 2);
  const length = high * 256 + low;
  if (length > box.end - box.start) return textIn(file, box, 0);
  return (await readValue(file, box)) ?? (await textIn(file, box, 4)).slice(0, length);
}

/** The named texts in a movie's `meta` and user data boxes, as a Map. */
export async function textsIn(file, boxes) {
  const texts = [];
  for (const box of boxes) {
    if (box.type === 'meta') texts.push(...(await listedTexts(file, box)));
    else if (box.type[0] === '©') texts.push([box.type, await userText(file, box)]);
    else if (box.type === 'date') texts.push([box.type, await textIn(file, box, 0)]);
  }
  return new Map(texts.filter(([, text]) => text));
}

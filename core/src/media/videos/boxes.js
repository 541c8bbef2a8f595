// MP4 and QuickTime files are trees of boxes, each with a size, a four-letter type and a body. The
// sizes let us skip the frames and the sample tables without reading them.
import { latin1, toDataView } from '../bytes.js';

const MAX_BOXES = 2000;
const MAX_BODY_BYTES = 256 * 1024;

/** The boxes between two offsets, as `{ type, start, end }` of their bodies. */
export async function boxesIn(file, { start, end }, isLast = () => false) {
  const boxes = [];
  for (let at = start; at + 8 <= Math.min(end, file.size) && boxes.length < MAX_BOXES;) {
    const header = await file.read(at, 16);
    const view = toDataView(header);
    const isLarge = view.getUint32(0) === 1 && header.length === 16;
    const size = isLarge ? uint64(view, 8) : view.getUint32(0) || end - at;
    if (size < 8) break;
    const box = { type: latin1(header.subarray(4, 8)), start: at + (isLarge ? 16 : 8) };
    at += size;
    boxes.push({ ...box, end: at });
    if (isLast(box)) break;
  }
  return boxes;
}

export const uint64 = (view, at) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

export const boxOfType = (boxes, ...types) => boxes.find(({ type }) => types.includes(type));

/** A box's body, or its beginning if it is huge. Empty for a missing box. */
export async function readBody(file, box) {
  if (!box) return new Uint8Array(0);
  return file.read(box.start, Math.min(box.end - box.start, MAX_BODY_BYTES));
}

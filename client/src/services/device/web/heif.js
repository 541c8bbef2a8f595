// libheif's C interface, since its JavaScript wrapper cannot reach a file's own thumbnail, which
// has a hundredth of the photo's pixels.
import startLibheif from 'libheif-js/libheif-wasm/libheif';

const COLORSPACE_RGB = 1;
const CHROMA_RGBA = 11;
const CHANNEL_INTERLEAVED = 10;
// An iPhone's thumbnail, 320 pixels long, is sharp enough for a tile of 384.
const MAX_ENLARGEMENT = 1.25;

let heif;
let errorAt;
let answerAt;

async function load(wasmUri) {
  const response = await fetch(wasmUri);
  heif = startLibheif({ wasmBinary: await response.arrayBuffer() });
  errorAt = heif._malloc(12);
  answerAt = heif._malloc(4);
}

const wordAt = (address) => heif.HEAPU32[address / 4];

/** Calls a function that returns a `heif_error`, and gives what it wrote to `answerAt`. */
function call(name, ...args) {
  heif[`_heif_${name}`](errorAt, ...args);
  if (wordAt(errorAt) !== 0) throw new Error(`libheif error ${wordAt(errorAt)} in ${name}.`);
  return wordAt(answerAt);
}

function smallestImage(context, maxSide, later) {
  const hold = (handle) => later(handle, heif._heif_image_handle_release);
  const photo = hold(call('context_get_primary_image_handle', context, answerAt));
  if (!heif._heif_image_handle_get_list_of_thumbnail_IDs(photo, answerAt, 1)) return photo;

  const thumbnail = hold(call('image_handle_get_thumbnail', photo, wordAt(answerAt), answerAt));
  const side = Math.max(
    heif._heif_image_handle_get_width(thumbnail),
    heif._heif_image_handle_get_height(thumbnail),
  );
  return side * MAX_ENLARGEMENT >= maxSide ? thumbnail : photo;
}

/** Rows are padded: the bitmap is cut from a view of the heap as wide as a whole row. */
function toBitmap(image) {
  const width = heif._heif_image_get_width(image, CHANNEL_INTERLEAVED);
  const height = heif._heif_image_get_height(image, CHANNEL_INTERLEAVED);
  const start = heif._heif_image_get_plane_readonly(image, CHANNEL_INTERLEAVED, answerAt);
  const rowBytes = wordAt(answerAt);
  const rows = new Uint8ClampedArray(heif.HEAPU8.buffer, start, rowBytes * height);
  return createImageBitmap(new ImageData(rows, rowBytes / 4), 0, 0, width, height);
}

export async function heifBitmap({ source, maxSide, wasmUri }) {
  if (!heif) await load(wasmUri);
  const bytes = new Uint8Array(await source.arrayBuffer());
  const releases = [];
  const later = (address, release) => {
    releases.unshift(() => release(address));
    return address;
  };
  try {
    const file = later(heif._malloc(bytes.length), heif._free);
    heif.HEAPU8.set(bytes, file);
    const context = later(heif._heif_context_alloc(), heif._heif_context_free);
    call('context_read_from_memory_without_copy', context, file, bytes.length, 0);
    const handle = smallestImage(context, maxSide, later);
    const image = call('decode_image', handle, answerAt, COLORSPACE_RGB, CHROMA_RGBA, 0);
    return await toBitmap(later(image, heif._heif_image_release));
  } finally {
    releases.forEach((release) => release());
  }
}

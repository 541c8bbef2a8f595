import { ExpectedError } from '../../../utils/errors';

const HEAD_BYTES = 96 * 1024;

export const UNREACHABLE = 'The file was moved or changed, or may not be opened.';

export async function openBytes(blob) {
  try {
    return new Uint8Array(await blob.arrayBuffer());
  } catch (cause) {
    throw new ExpectedError(UNREACHABLE, { cause });
  }
}

/**
 * A file as core's readers take it, and its `head`. Each slice and each read is a round trip to the
 * browser's own process, so the head is read once and serves all that lies in it.
 */
export async function openFile(file) {
  const { size } = file;
  const head = await openBytes(size > HEAD_BYTES ? file.slice(0, HEAD_BYTES) : file);
  const read = async (offset, length) =>
    Math.min(offset + length, size) <= head.length
      ? head.subarray(offset, offset + length)
      : openBytes(file.slice(offset, offset + length));
  return { size, head, read };
}

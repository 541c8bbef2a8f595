import { pathOf, readFile, writeFile } from './disk';

export const EncodingType = { UTF8: 'utf8', Base64: 'base64' };

/** A range counts only for base64. */
export async function readAsStringAsync(uri, { encoding = 'utf8', position = 0, length } = {}) {
  const bytes = readFile(pathOf(uri));
  if (encoding !== 'base64' || length === undefined) return bytes.toString(encoding);
  // Android's stream answers -1 at the end of a file, which its base64 encoder refuses.
  if (position >= bytes.length) throw new Error('ArrayIndexOutOfBoundsException');
  return bytes.subarray(position, position + length).toString(encoding);
}

export const copyAsync = async ({ from, to }) => writeFile(pathOf(to), readFile(pathOf(from)));

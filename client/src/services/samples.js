import { openColumns } from '#core/places';
import { readAsset } from './device/assets';
import { adoptFiles } from './device/ownFiles';

/** The sample photos that ship in the app, as a library of one page. */
export async function listSamples() {
  const { names, starts, bytes } = openColumns(
    await readAsset(require('../../assets/samples.bin')),
  );
  const files = names.map((name, at) => ({ name, bytes: bytes.slice(starts[at], starts[at + 1]) }));
  const assets = await adoptFiles(files);
  return { assets, next: null, total: assets.length };
}

import { Asset } from 'expo-asset';
import { orLog } from '../../utils/errors';
import { readBytes, writeBytes } from './files';

/** The bytes of a file that ships in the app. A copy is kept, so that it also opens offline. */
export async function readAsset(assetModule) {
  const { uri } = Asset.fromModule(assetModule);
  const key = `assets/${uri.split('/').pop()}`;
  const kept = await readBytes(key);
  if (kept) return kept;

  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Could not load ${uri}: status ${response.status}.`);
  // For a file that an update has removed, a server may send the app's page in its place.
  if (response.headers.get('content-type')?.includes('text/html')) {
    throw new Error(`Could not load ${uri}: reload the app.`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  // With the disk full the asset still serves for now, and is fetched again next time.
  writeBytes(key, bytes).catch(orLog('Keeping an asset'));
  return bytes;
}

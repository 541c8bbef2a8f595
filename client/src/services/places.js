import { openGazetteer } from '#core/places';
import { readAsset } from './device/assets';

let loading = null;

async function openBundledTables() {
  const [towns, countries] = await Promise.all([
    readAsset(require('../../../core/data/towns.bin')),
    readAsset(require('../../../core/data/countries.bin')),
  ]);
  return openGazetteer({ towns, countries });
}

/** The gazetteer that ships in the app. After a failed load, the next call tries again. */
export function loadDevicePlaces() {
  loading ??= openBundledTables().catch((error) => {
    loading = null;
    throw error;
  });
  return loading;
}

import { useEffect } from 'react';
import { Platform } from 'react-native';
import { packsAround } from '#core/map';
import { readMapPack } from '../../services/mapPacks';
import { useNetwork } from '../../stores/network';
import { orLog } from '../../utils/errors';

const kept = new Set();

// The two coarsest levels are one small pack each.
const ROUGH_WORLD = packsAround([{ x: 0.5, y: 0.5 }]).slice(0, 2);

async function keepPacks(names) {
  for (const name of names) {
    if (!kept.has(name)) await readMapPack(name);
    kept.add(name);
  }
}

/**
 * A browser keeps the packs that it has read, so reading those along a route lets its editor,
 * posters and video draw offline. Without `points` it keeps a rough world, so that any trip
 * has land under it. A phone has every pack already.
 */
export function useOfflinePacks(points) {
  const isOnline = useNetwork((network) => network.isOnline);
  useEffect(() => {
    // What fails now is tried again when the connection returns.
    if (Platform.OS === 'web' && isOnline)
      keepPacks(points ? packsAround(points) : ROUGH_WORLD).catch(orLog('Keeping the map'));
  }, [points, isOnline]);
}

import { useEffect } from 'react';
import { Platform } from 'react-native';
import { packsAround } from '#core/map';
import { useNetwork } from '../stores/network';
import { readMapPack } from './packs';

const kept = new Set();

async function keepPacks(points) {
  for (const name of packsAround(points)) {
    if (!kept.has(name)) await readMapPack(name);
    kept.add(name);
  }
}

/**
 * A browser keeps the packs that it has read, so reading those along a route lets its editor,
 * posters and video draw offline. A phone has all of them already.
 */
export function useOfflinePacks({ points }) {
  const isOnline = useNetwork((network) => network.isOnline);
  useEffect(() => {
    // What fails now is tried again when the connection returns.
    if (Platform.OS === 'web' && isOnline) keepPacks(points).catch(() => {});
  }, [points, isOnline]);
}

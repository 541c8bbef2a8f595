import { useEffect } from 'react';
import { create } from 'zustand';
import { keptTracks, refreshTracks } from '../services/video/music';
import { orLog } from '../utils/errors';
import { useNetwork } from './network';

/** `tracks` is null until the device's own have been read. */
const useMusic = create(() => ({ tracks: null, isComplete: false }));

async function loadTracks() {
  if (useMusic.getState().isComplete) return;
  const kept = await keptTracks();
  useMusic.setState(({ tracks }) => ({ tracks: tracks ?? kept }));
  // With the backend away or the disk full, the tracks at hand still serve.
  const tracks = await refreshTracks().catch(orLog('Fetching music', null));
  if (tracks) useMusic.setState({ tracks, isComplete: true });
}

/** The tracks that are on this device. The rest of the catalog joins them when it can be fetched. */
export function useTracks() {
  const isOnline = useNetwork((state) => state.isOnline);
  useEffect(() => {
    loadTracks();
  }, [isOnline]);
  return useMusic((state) => state.tracks);
}

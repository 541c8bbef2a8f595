import { useIsFocused } from '@react-navigation/native';
import { Audio } from 'expo-av';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { findPositionSec } from '../../drawing/video/playback';
import { soundUri } from '../../services/device/studioFiles';
import { readTrack } from '../../services/video/music';
import { useReconnections } from '../../stores/network';
import { orLog } from '../../utils/errors';

const playingFrom = (positionSec) => ({ positionSec, since: Date.now() });
const pausedAt = (positionSec) => ({ positionSec, since: null });

async function loadSound(track) {
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  const uri = soundUri(track.id, await readTrack(track));
  return (await Audio.Sound.createAsync({ uri }, { isLooping: true })).sound;
}

/** Plays a track in step with a playback. Where sound fails, as before a browser's first tap, the picture goes on. */
function useSoundtrack(track, playback) {
  const [sound, setSound] = useState(null);
  // A browser that is offline may not have the track yet.
  const reconnections = useReconnections();

  useEffect(() => {
    let isWanted = true;
    const loading = loadSound(track).catch(orLog('Loading music', null));
    loading.then((loaded) => isWanted && setSound(loaded));
    return () => {
      isWanted = false;
      setSound(null);
      loading.then((loaded) => loaded?.unloadAsync()).catch(orLog('Unloading music'));
    };
  }, [track, reconnections]);

  useEffect(() => {
    const positionMillis = Math.round((findPositionSec(playback) % track.durationSec) * 1000);
    sound
      ?.setStatusAsync({ shouldPlay: playback.since !== null, positionMillis })
      .catch(orLog('Playing music'));
  }, [sound, playback, track]);
}

/** The preview's clock and its music. It pauses at the end or out of sight. */
export function usePlayback(track, durationSec) {
  const [playback, setPlayback] = useState(() => pausedAt(0));
  const isFocused = useIsFocused();
  const pause = useCallback(() => setPlayback((now) => pausedAt(findPositionSec(now))), []);
  useSoundtrack(track, playback);

  useEffect(() => {
    if (!isFocused) pause();
    const listener = AppState.addEventListener('change', (state) => state === 'active' || pause());
    return () => listener.remove();
  }, [isFocused, pause]);

  useEffect(() => {
    if (playback.since === null) return undefined;
    const leftMs = (durationSec - findPositionSec(playback)) * 1000;
    const timer = setTimeout(() => setPlayback(pausedAt(durationSec)), leftMs);
    return () => clearTimeout(timer);
  }, [playback, durationSec]);

  return {
    playback,
    pause,
    play: () =>
      setPlayback(playingFrom(playback.positionSec < durationSec ? playback.positionSec : 0)),
    restart: useCallback(() => setPlayback(playingFrom(0)), []),
    seek: (positionSec) => setPlayback(pausedAt(positionSec)),
  };
}

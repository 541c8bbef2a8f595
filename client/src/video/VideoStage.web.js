import { memo } from 'react';
import { atlas } from '../map/atlas';
import { BUNDLED_TRACK, readTrack } from '../services/music';
import { WHOLE_WORLD } from './webview/draw/globe';
import { Stage } from './webview/Stage';

const AFTER_LAUNCH_MS = 1500;

const loadMediabunny = () => import('mediabunny');

/** The renderer, in the page itself. */
export const VideoStage = memo(function VideoStage(props) {
  return <Stage {...props} loadMediabunny={loadMediabunny} />;
});

/** Fetches what the first load leaves out, so that export works if the connection then goes. */
export function prepareForOffline() {
  const fetchAll = () =>
    Promise.allSettled([loadMediabunny(), readTrack(BUNDLED_TRACK), atlas.load(WHOLE_WORLD)]);
  setTimeout(fetchAll, AFTER_LAUNCH_MS);
}

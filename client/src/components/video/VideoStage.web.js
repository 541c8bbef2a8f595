import { memo } from 'react';
import { WHOLE_WORLD } from '../../drawing/video/canvas/parts/globe';
import { atlas } from '../../services/mapPacks';
import { BUNDLED_TRACK, readTrack } from '../../services/video/music';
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

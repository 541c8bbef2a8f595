import compact from 'lodash/compact';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Text } from 'react-native';
import { buildStoryboard } from '../../drawing/video/storyboard';
import { asText, PHOTO_SIDES, photoOrNull, readPack } from '../../services/video/sources';
import { useReconnections } from '../../stores/network';
import { notify } from '../../stores/notices';
import { previewStyles as styles } from '../../styles/video';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { PlayBar } from './PlayBar';
import { Screening } from './Screening';
import { usePlayback } from './usePlayback';
import { VideoStage } from './VideoStage';

const NONE = new Set();

const reportFailure = (message) => notify(`The preview stopped. ${message}`);

export const leftOutNote = (count) =>
  count > 0 && `Left out: ${formatCount(count, 'photo')} deleted or not on this device.`;

function fittingNote({ timeline, stops }, photosPerStop) {
  if (timeline.pausedStopCount < stops.length) {
    return `At this pace it pauses at ${timeline.pausedStopCount} of ${formatCount(stops.length, 'stop')}.`;
  }
  const shown = formatCount(timeline.photosPerStop, 'photo');
  return timeline.photosPerStop < photosPerStop && `At this pace it shows ${shown} per stop.`;
}

export function Preview({ route, project, track }) {
  const [missingIds, setMissingIds] = useState(NONE);
  const storyboard = useMemo(
    () => buildStoryboard(route, project, track, missingIds),
    [route, project, track, missingIds],
  );
  // Back online, the stage draws anew and asks again for the photos and maps that it went without.
  const reconnections = useReconnections();
  useEffect(() => setMissingIds(NONE), [reconnections]);
  const storyboardJson = useMemo(
    () => JSON.stringify({ ...storyboard, reconnections }),
    [storyboard, reconnections],
  );
  const { durationSec } = storyboard.timeline;
  const { playback, play, pause, restart, seek } = usePlayback(track, durationSec);

  const readPhoto = useCallback(
    async (id) => {
      const bytes = await photoOrNull(route, id, PHOTO_SIDES.preview);
      if (!bytes) setMissingIds((ids) => new Set(ids).add(id));
      return asText(bytes);
    },
    [route],
  );

  const notes = compact([
    fittingNote(storyboard, project.photosPerStop),
    leftOutNote(missingIds.size),
  ]);
  return (
    <>
      <Screening aspect={project.aspect} testID="video-preview">
        {/* Restarting also sends the props again, which a WebView misses while it loads. */}
        <VideoStage
          task="preview"
          storyboardJson={storyboardJson}
          playback={playback}
          readPack={readPack}
          readPhoto={readPhoto}
          onReady={restart}
          onFailure={reportFailure}
        />
      </Screening>
      <PlayBar {...{ playback, durationSec }} onPlay={play} onPause={pause} onSeek={seek} />
      {notes.length > 0 ? (
        <Text style={[text.secondary, styles.notes]} testID="video-notes">
          {notes.join(' ')}
        </Text>
      ) : null}
    </>
  );
}

Preview.propTypes = {
  route: PropTypes.object.isRequired,
  project: PropTypes.object.isRequired,
  track: PropTypes.object.isRequired,
};

import compact from 'lodash/compact';
import PropTypes from 'prop-types';
import { useCallback, useMemo, useState } from 'react';
import { Text } from 'react-native';
import { notify } from '../../stores/notices';
import { styles } from '../../styles/video/Preview.styles';
import { text } from '../../theme';
import { countOf } from '../../utils/format';
import { filmOf } from '../../video/film';
import { asText, PHOTO_SIDES, photoOrNull, readPack } from '../../video/sources';
import { VideoStage } from '../../video/VideoStage';
import { PlayBar } from './PlayBar';
import { Screening } from './Screening';
import { usePlayback } from './usePlayback';

const reportFailure = (message) => notify(`The preview stopped. ${message}`);

export const leftOutNote = (count) =>
  count > 0 && `Left out: ${countOf(count, 'photo')} deleted or not on this device.`;

function fittingNote({ timeline, stops }, photosPerStop) {
  if (timeline.pausedStopCount < stops.length) {
    return `To fit 90 seconds, it pauses at ${timeline.pausedStopCount} of ${countOf(stops.length, 'stop')}.`;
  }
  const shown = countOf(timeline.photosPerStop, 'photo');
  return timeline.photosPerStop < photosPerStop && `To fit 90 seconds, it shows ${shown} per stop.`;
}

export function Preview({ route, project, track }) {
  const [missingIds, setMissingIds] = useState(() => new Set());
  const film = useMemo(
    () => filmOf(route, project, track, missingIds),
    [route, project, track, missingIds],
  );
  const filmJson = useMemo(() => JSON.stringify(film), [film]);
  const { durationSec } = film.timeline;
  const { playback, play, pause, restart, seek } = usePlayback(track, durationSec);

  const readPhoto = useCallback(
    async (id) => {
      const bytes = await photoOrNull(route, id, PHOTO_SIDES.preview);
      if (!bytes) setMissingIds((ids) => new Set(ids).add(id));
      return asText(bytes);
    },
    [route],
  );

  const notes = compact([fittingNote(film, project.photosPerStop), leftOutNote(missingIds.size)]);
  return (
    <>
      <Screening aspect={project.aspect} testID="video-preview">
        {/* Restarting also sends the props again, which a WebView misses while it loads. */}
        <VideoStage
          task="preview"
          filmJson={filmJson}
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

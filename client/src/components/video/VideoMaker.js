import { useVideoPlayer, VideoView } from 'expo-video';
import PropTypes from 'prop-types';
import { useEffect, useLayoutEffect, useState } from 'react';
import { digestVideo } from '../../services/video/digest';
import { finishedVideoStyles as styles } from '../../styles/video';
import { Page } from '../common/Page';
import { ExportControls } from './ExportControls';
import { Preview } from './Preview';
import { Screening } from './Screening';
import { useExport } from './useExport';
import { VideoOptions } from './VideoOptions';
import { VideoStage } from './VideoStage';

function FinishedVideo({ uri }) {
  const player = useVideoPlayer(uri);
  // In an effect, because on the web a player has nothing to play in until its view is mounted.
  useEffect(() => {
    player.play();
  }, [player]);
  return <VideoView player={player} style={styles.video} contentFit="contain" playsInline />;
}

FinishedVideo.propTypes = { uri: PropTypes.string.isRequired };

export const VIDEO_TITLE = 'Route video';

export function VideoMaker({ userId, route, project, change, tracks }) {
  const { aspect, exportState, trackId, outputUri } = project;
  const track = tracks.find(({ id }) => id === trackId) ?? tracks[0];
  const { stageProps, progress, start, cancel } = useExport({
    userId,
    route,
    project,
    track,
    change,
  });
  // Only on opening: a buddy's edit must not take away the video that is playing.
  const [isOutdated] = useState(
    () => exportState === 'done' && project.edition !== digestVideo(route, project),
  );
  useLayoutEffect(() => {
    if (isOutdated) change({ exportState: 'idle' });
  }, [isOutdated, change]);

  const controls = (
    <ExportControls
      project={project}
      title={route.title}
      progress={progress}
      onExport={start}
      onCancel={cancel}
      onChangeOptions={() => change({ exportState: 'idle' })}
    />
  );

  return (
    <Page title={VIDEO_TITLE} footer={controls} testID="video-maker">
      {exportState === 'rendering' ? (
        <Screening aspect={aspect}>{stageProps ? <VideoStage {...stageProps} /> : null}</Screening>
      ) : null}
      {exportState === 'done' ? (
        <Screening aspect={aspect} testID="finished-video">
          <FinishedVideo uri={outputUri} />
        </Screening>
      ) : null}
      {exportState === 'idle' || exportState === 'failed' ? (
        <>
          <Preview route={route} project={project} track={track} />
          <VideoOptions
            chosen={{ ...project, trackId: track.id }}
            tracks={tracks}
            onChange={change}
          />
        </>
      ) : null}
    </Page>
  );
}

VideoMaker.propTypes = {
  userId: PropTypes.string.isRequired,
  route: PropTypes.object.isRequired,
  project: PropTypes.object.isRequired,
  change: PropTypes.func.isRequired,
  tracks: PropTypes.array.isRequired,
};

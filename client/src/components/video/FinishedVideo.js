import { useVideoPlayer, VideoView } from 'expo-video';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { styles } from '../../styles/video/FinishedVideo.styles';

export function FinishedVideo({ uri }) {
  const player = useVideoPlayer(uri);
  // In an effect, because on the web a player has nothing to play in until its view is mounted.
  useEffect(() => {
    player.play();
  }, [player]);
  return <VideoView player={player} style={styles.video} contentFit="contain" playsInline />;
}

FinishedVideo.propTypes = { uri: PropTypes.string.isRequired };

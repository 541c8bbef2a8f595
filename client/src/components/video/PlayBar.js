import Slider from '@react-native-community/slider';
import PropTypes from 'prop-types';
import { useEffect, useReducer } from 'react';
import { Text, View } from 'react-native';
import { FRAMES_PER_SEC } from '#core/video';
import { findPositionSec } from '../../drawing/video/playback';
import { playBarStyles as styles } from '../../styles/video';
import { colors, text } from '../../theme';
import { IconButton } from '../common/IconButton';

const TICK_MS = 250;

const formatClock = (sec) =>
  `${Math.floor(sec / 60)}:${String(Math.floor(sec % 60)).padStart(2, '0')}`;

export function PlayBar({ playback, durationSec, onPlay, onPause, onSeek }) {
  const isPlaying = playback.since !== null;
  const [, tick] = useReducer((ticks) => ticks + 1, 0);

  useEffect(() => {
    const timer = isPlaying ? setInterval(tick, TICK_MS) : null;
    return () => clearInterval(timer);
  }, [isPlaying]);

  const positionSec = Math.min(findPositionSec(playback), durationSec);
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? onPause : onPlay}
      />
      <Slider
        aria-label="Position in the preview"
        // In frames, because a phone takes only whole numbers here.
        aria-valuenow={Math.floor(positionSec * FRAMES_PER_SEC)}
        aria-valuemax={Math.floor(durationSec * FRAMES_PER_SEC)}
        aria-valuetext={formatClock(positionSec)}
        style={styles.slider}
        value={positionSec}
        maximumValue={durationSec}
        tapToSeek
        onSlidingStart={onPause}
        onValueChange={(value) => isPlaying || onSeek(value)}
        onSlidingComplete={onSeek}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        testID="video-position"
      />
      <Text style={[text.secondary, styles.clock]} testID="video-clock">
        {formatClock(positionSec)} / {formatClock(durationSec)}
      </Text>
    </View>
  );
}

PlayBar.propTypes = {
  playback: PropTypes.object.isRequired,
  durationSec: PropTypes.number.isRequired,
  onPlay: PropTypes.func.isRequired,
  onPause: PropTypes.func.isRequired,
  onSeek: PropTypes.func.isRequired,
};

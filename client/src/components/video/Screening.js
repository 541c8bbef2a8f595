import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { VIDEO_FORMATS } from '#core/video';
import { screeningStyles as styles } from '../../styles/video';

/** Fills the free space, and shows its children in the largest frame of the format that fits. */
export function Screening({ aspect, children, testID }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const { width, height } = VIDEO_FORMATS[aspect];
  const scale = Math.min(room.width / width, room.height / height);
  return (
    <View style={styles.hall}>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <View
          style={[styles.frame, { width: width * scale, height: height * scale }]}
          testID={testID}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

Screening.propTypes = {
  aspect: PropTypes.string.isRequired,
  children: PropTypes.node,
  testID: PropTypes.string,
};

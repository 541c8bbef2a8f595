import PropTypes from 'prop-types';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { progressBarStyles as styles } from '../../styles/common';

/** `progress` runs from 0 to 1. In a browser Paper's bar fills its parent, so it gets one of its own. */
export function ProgressBar({ label, progress }) {
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(100 * progress)}
        animatedValue={progress}
        style={styles.track}
      />
    </View>
  );
}

ProgressBar.propTypes = {
  label: PropTypes.string.isRequired,
  progress: PropTypes.number.isRequired,
};

import PropTypes from 'prop-types';
import { View } from 'react-native';
import { CHOOSES_FILES } from '../../services/device/library';
import { scanButtonsStyles as styles } from '../../styles/finder';
import { Button } from '../common/Button';
import { WorkBar } from './WorkBar';

/** Starts, stops and resumes the scan. In a browser it starts with choosing what to scan. */
export function ScanButtons({ scan, chooser, onStopReading, isReady, mayStart }) {
  if (chooser.progress) {
    return (
      <WorkBar
        doing="Reading files"
        {...chooser.progress}
        action="Cancel"
        onPress={onStopReading}
      />
    );
  }
  if (scan.status === 'scanning') {
    return (
      <WorkBar doing="Reading photos" {...scan.progress} action="Cancel" onPress={scan.cancel} />
    );
  }
  if (scan.status === 'done' && !CHOOSES_FILES) return null;

  const isIdle = scan.status === 'idle';
  const button = (label, testID, begin, kind) => (
    <Button
      {...{ label, testID, kind }}
      disabled={!isReady}
      style={styles.button}
      onPress={() => mayStart() && begin()}
    />
  );
  const choose = (folder) => () => chooser.choose({ folder });
  return (
    <View style={styles.footer}>
      {CHOOSES_FILES && (isIdle || scan.status === 'done') ? (
        <>
          {button(isIdle ? 'Choose files' : 'Add files', 'choose-files', choose(false), 'outlined')}
          {button(
            isIdle ? 'Choose a folder' : 'Add a folder',
            'choose-folder',
            choose(true),
            isIdle ? 'filled' : 'outlined',
          )}
        </>
      ) : (
        button(isIdle ? 'Find trips' : 'Go on', 'find-trips', scan.start)
      )}
    </View>
  );
}

ScanButtons.propTypes = {
  scan: PropTypes.object.isRequired,
  chooser: PropTypes.object.isRequired,
  onStopReading: PropTypes.func.isRequired,
  isReady: PropTypes.bool.isRequired,
  mayStart: PropTypes.func.isRequired,
};

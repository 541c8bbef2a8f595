import PropTypes from 'prop-types';
import { View } from 'react-native';
import { SAVE_WORDS, saveFile, shareFile } from '../../services/device/share';
import { notify } from '../../stores/notices';
import { shareButtonsStyles as styles } from '../../styles/studio';
import { Button } from '../common/Button';

const failedTo = (verb) => (error) => notify(`Could not ${verb} it. ${error.message}`);

/** Share and Save for a finished video or poster. */
export function ShareButtons({ file }) {
  return (
    <View style={styles.row}>
      <Button
        kind="outlined"
        icon="download-outline"
        label={SAVE_WORDS.action}
        style={styles.button}
        onPress={() => saveFile(file).then(() => notify(SAVE_WORDS.done), failedTo('save'))}
        testID="save-file"
      />
      <Button
        icon="share-outline"
        label="Share"
        style={styles.button}
        onPress={() => shareFile(file).catch(failedTo('share'))}
        testID="share-file"
      />
    </View>
  );
}

ShareButtons.propTypes = {
  file: PropTypes.shape({
    uri: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    extension: PropTypes.string.isRequired,
  }).isRequired,
};

import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { readingProgressStyles as styles } from '../../styles/picker';
import { text } from '../../theme';
import { formatCount, formatNumber } from '../../utils/format';
import { ProgressBar } from '../common/ProgressBar';

export function ReadingProgress({ done, total }) {
  return (
    <View style={styles.centre} testID="reading-files">
      <Text style={text.heading}>
        Reading {formatNumber(done)} of {formatCount(total, 'file')}
      </Text>
      <ProgressBar label="Reading files" progress={done / total} />
      <Text style={text.secondary}>On this device. Nothing is being uploaded.</Text>
    </View>
  );
}

ReadingProgress.propTypes = {
  done: PropTypes.number.isRequired,
  total: PropTypes.number.isRequired,
};

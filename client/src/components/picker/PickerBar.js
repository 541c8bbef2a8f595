import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { pickerBarStyles as styles } from '../../styles/picker';
import { text } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';

export function PickerBar({ count, total, isAll, onToggleAll, onChoose }) {
  return (
    <View style={styles.bar}>
      <Text aria-live="polite" style={[text.label, styles.count]} testID="picked-count">
        {formatNumber(count)} of {formatNumber(total)} selected
      </Text>
      {onChoose ? (
        <>
          <IconButton
            icon="add"
            label="Choose more files"
            onPress={() => onChoose({})}
            testID="choose-files"
          />
          <IconButton
            icon="folder-open-outline"
            label="Choose a folder"
            onPress={() => onChoose({ folder: true })}
            testID="choose-folder"
          />
        </>
      ) : null}
      <Chip label={isAll ? 'Clear' : 'Select all'} onPress={onToggleAll} testID="select-all" />
    </View>
  );
}

PickerBar.propTypes = {
  count: PropTypes.number.isRequired,
  total: PropTypes.number.isRequired,
  isAll: PropTypes.bool.isRequired,
  onToggleAll: PropTypes.func.isRequired,
  onChoose: PropTypes.func,
};

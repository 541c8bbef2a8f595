import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { datesFieldStyles as styles } from '../../styles/finder';
import { colors, text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { DatesSheet } from './DatesSheet';

export function DatesField({ range, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const shown = range ? formatDateRange(range.startDate, range.endDate) : 'Any time';

  return (
    <View style={styles.field}>
      <Text style={text.label}>Dates</Text>
      <View style={styles.box}>
        <Touchable
          aria-label={`Dates: ${shown}`}
          style={styles.opener}
          onPress={() => setOpen(true)}
          testID="finder-dates"
        >
          <Text style={[styles.value, !range && styles.unset]}>{shown}</Text>
          {range ? null : <Icon name="calendar-outline" size={20} color={colors.secondary} />}
        </Touchable>
        {range ? (
          <IconButton icon="close" label="Clear the dates" onPress={() => onChange(null)} />
        ) : null}
      </View>
      {isOpen ? (
        <DatesSheet range={range} onChoose={onChange} onClose={() => setOpen(false)} />
      ) : null}
    </View>
  );
}

DatesField.propTypes = { range: PropTypes.object, onChange: PropTypes.func.isRequired };

import { StatusBar } from 'expo-status-bar';
import sum from 'lodash/sum';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { BUILD_STEPS, useBuilding } from '../../stores/building';
import { buildProgressStyles as styles } from '../../styles/picker';
import { colors, text } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

const WORDS = {
  reading: 'Reading places and times',
  placing: 'Placing photos',
  saving: 'Saving on this device',
  naming: 'Naming your stops',
};

function toPercent({ step, done, total }) {
  const earlier = Object.values(BUILD_STEPS).slice(0, Object.keys(BUILD_STEPS).indexOf(step));
  return Math.round(100 * (sum(earlier) + (total ? (BUILD_STEPS[step] * done) / total : 0)));
}

export function BuildProgress({ tripNumber, tripCount, onCancel }) {
  const progress = useBuilding();
  const { step, done, total } = progress;
  const percent = toPercent(progress);
  return (
    <View style={styles.page} testID="building">
      <StatusBar style="light" />
      <Icon name="map-outline" size={56} color={colors.onPrimary} />
      <Text role="heading" style={[text.header, styles.centred]}>
        {tripCount > 1 ? `Building trip ${tripNumber} of ${tripCount}` : 'Building your route'}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Building"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text style={styles.step}>
        {WORDS[step]}
        {total ? `: ${formatNumber(done)} of ${formatNumber(total)}` : ''}
      </Text>
      <View style={styles.cancel}>
        {step === 'naming' ? null : <Button kind="onPrimary" label="Cancel" onPress={onCancel} />}
      </View>
    </View>
  );
}

BuildProgress.propTypes = {
  tripNumber: PropTypes.number.isRequired,
  tripCount: PropTypes.number.isRequired,
  onCancel: PropTypes.func.isRequired,
};

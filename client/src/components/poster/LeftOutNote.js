import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { useNetwork } from '../../stores/network';
import { posterMakerStyles as styles } from '../../styles/poster';
import { formatCount } from '../../utils/format';

export function LeftOutNote({ count }) {
  const isOnline = useNetwork((network) => network.isOnline);
  if (!count) return null;
  const leftOut = `${formatCount(count, 'photo is', 'photos are')} left out`;
  return (
    <Text role="status" style={styles.note} testID="left-out">
      {isOnline
        ? `${leftOut}: deleted, not uploaded yet or out of reach.`
        : `${leftOut}: not on this device. Connect to get ${count === 1 ? 'it' : 'them'}.`}
    </Text>
  );
}

LeftOutNote.propTypes = { count: PropTypes.number };

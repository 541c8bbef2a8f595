import PropTypes from 'prop-types';
import { FlatList } from 'react-native';
import { stopWithDay } from '../../utils/routeWords';
import { ListRow } from '../common/ListRow';
import { StopBadge } from '../trip/StopBadge';

export function StopChoice({ stop, note, ...rest }) {
  return (
    <ListRow
      leading={<StopBadge order={stop.order} />}
      title={stop.name}
      detail={[stopWithDay(stop), note].filter(Boolean).join('\n')}
      testID="stop-choice"
      {...rest}
    />
  );
}

StopChoice.propTypes = { stop: PropTypes.object.isRequired, note: PropTypes.string };

/** A list of stops. `describe(stop)` may give its row other props, such as a `title`. */
export function StopChoices({ stops, describe, header, onChoose }) {
  return (
    <FlatList
      data={stops}
      ListHeaderComponent={header}
      windowSize={5}
      renderItem={({ item: stop }) => (
        <StopChoice stop={stop} onPress={() => onChoose(stop)} {...describe?.(stop)} />
      )}
    />
  );
}

StopChoices.propTypes = {
  stops: PropTypes.array.isRequired,
  describe: PropTypes.func,
  header: PropTypes.element,
  onChoose: PropTypes.func.isRequired,
};

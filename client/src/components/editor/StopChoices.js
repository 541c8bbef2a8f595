import PropTypes from 'prop-types';
import { FlatList } from 'react-native';
import { stopWithDay } from '../../utils/routeWords';
import { ListRow } from '../common/ListRow';
import { StopBadge } from '../trip/StopBadge';

export function StopChoices({ stops, titleOf = (stop) => stop.name, header, onChoose }) {
  return (
    <FlatList
      data={stops}
      ListHeaderComponent={header}
      windowSize={5}
      renderItem={({ item: stop }) => (
        <ListRow
          leading={<StopBadge order={stop.order} />}
          title={titleOf(stop)}
          detail={stopWithDay(stop)}
          onPress={() => onChoose(stop)}
          testID="stop-choice"
        />
      )}
    />
  );
}

StopChoices.propTypes = {
  stops: PropTypes.array.isRequired,
  titleOf: PropTypes.func,
  header: PropTypes.element,
  onChoose: PropTypes.func.isRequired,
};

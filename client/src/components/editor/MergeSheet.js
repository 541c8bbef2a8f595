import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { sameVisit } from '../../utils/itineraryRows';
import { stopWithDay } from '../../utils/routeWords';
import { editorShape } from '../../utils/shapes';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export const mergeEdit = (stops) => ({ type: 'mergeStops', stops: stops.map(({ ref }) => ref) });

function choicesFor(stop, route) {
  const { stops } = route;
  const withNeighbour = (key, icon, other) =>
    other && { key, icon, title: other.name, detail: stopWithDay(other), stops: [stop, other] };
  const visit = sameVisit(route, stop);
  return [
    withNeighbour('previous', 'arrow-up', stops[stop.order - 1]),
    withNeighbour('next', 'arrow-down', stops[stop.order + 1]),
    visit.length > 1 && {
      key: 'city',
      icon: 'business',
      title: `All of ${stop.city}`,
      detail: `${visit.length} stops on day ${stop.dayIndex}`,
      stops: visit,
    },
  ].filter(Boolean);
}

export function MergeSheet({ editor, stopId }) {
  const stop = editor.stopById(stopId);
  return (
    <Sheet title={`Merge ${stop.name} with…`} onClose={editor.close}>
      <ScrollView>
        {choicesFor(stop, editor.route).map(({ key, stops, ...row }) => (
          <ListRow
            key={key}
            {...row}
            onPress={() => editor.editAndClose(mergeEdit(stops))}
            testID={`merge-${key}`}
          />
        ))}
        {editor.route.stops.length > 2 ? (
          <ListRow
            icon="list"
            title="Several stops in a row"
            onPress={() => editor.replace('range', { endIds: [stopId] })}
          />
        ) : null}
      </ScrollView>
    </Sheet>
  );
}

MergeSheet.propTypes = { editor: editorShape.isRequired, stopId: PropTypes.string.isRequired };

import { useMemo } from 'react';
import { Text } from 'react-native';
import { findLikelyStops } from '#core/placing';
import { stopsByTime } from '#core/route';
import { chooseStopStyles as styles } from '../../styles/editor';
import { editorShape, idList } from '../../utils/shapes';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { LargePhoto } from './LargePhoto';
import { firstInstant, photosWord, placeAtStop } from './placing';
import { StopChoice, StopChoices } from './StopChoices';

const CLUES = {
  position: 'Near where it was taken',
  time: 'You were here around that time',
  day: 'You were here that day',
  number: 'Going by the order on the camera',
};

export function ChooseStopSheet({ editor, itemIds: asked }) {
  const { trip, route } = editor;
  const itemIds = useMemo(() => asked.filter((id) => route.items[id]), [asked, route]);
  const present = route.items[itemIds[0]].stopId;
  const likely = useMemo(
    () => findLikelyStops(trip, route, itemIds).filter(({ stop }) => stop.id !== present),
    [trip, route, itemIds, present],
  );
  const others = route.stops.filter(
    (stop) => stop.id !== present && !likely.some((each) => each.stop === stop),
  );
  const choose = (stop) => placeAtStop(editor, itemIds, stop);
  const heading = (words) => (
    <Text role="heading" style={styles.heading}>
      {words}
    </Text>
  );

  const header = (
    <>
      <LargePhoto route={route} itemId={itemIds[0]} />
      {likely.length > 0 ? heading('Most likely') : null}
      {likely.map(({ stop, clue }) => (
        <StopChoice key={stop.id} stop={stop} note={CLUES[clue]} onPress={() => choose(stop)} />
      ))}
      {likely.length > 0 ? heading('Somewhere else') : null}
      <ListRow
        icon="search"
        title="Search for a place"
        onPress={() => editor.replace('search', { itemIds })}
      />
      <ListRow
        icon="location"
        title="Drop a pin"
        onPress={() => editor.replace('pin', { itemIds })}
      />
    </>
  );
  return (
    <Sheet title={`Place ${photosWord(itemIds)}`} onClose={editor.close} testID="choose-stop-sheet">
      <StopChoices
        stops={stopsByTime(others, firstInstant(route, itemIds))}
        header={header}
        onChoose={choose}
      />
    </Sheet>
  );
}

ChooseStopSheet.propTypes = { editor: editorShape.isRequired, itemIds: idList.isRequired };

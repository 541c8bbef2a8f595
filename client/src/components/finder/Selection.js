import sortBy from 'lodash/sortBy';
import PropTypes from 'prop-types';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStandings } from '../../stores/picks';
import { selectionStyles as styles } from '../../styles/finder';
import { toDeviceTime } from '../../utils/deviceTime';
import { formatNumber } from '../../utils/format';
import { Chip } from '../common/Chip';
import { getAssetDay } from '../picker/dayRows';
import { PhotoGrid } from '../picker/PhotoGrid';
import { PickFooter } from '../picker/PickFooter';
import { isGroupSelected } from '../picker/useSelection';
import { LeftOutList } from './LeftOutList';

const listIds = (assets) => assets.map((asset) => asset.localAssetId);

/** An entry's asset, at the time that the camera's clock showed. */
function showAsset({ id, wallClock }, assets) {
  const asset = assets.get(id);
  return wallClock === null ? asset : { ...asset, createdAt: toDeviceTime(wallClock) };
}

/** The ids of the entries that are on, by the user's choice or else by `isSuggested`. */
function useMarks(entries, { choices, choose }, isSuggested) {
  const ids = useMemo(() => {
    const marked = entries.filter((entry, at) => choices.get(entry.id) ?? isSuggested(entry, at));
    return new Set(marked.map(({ id }) => id));
  }, [entries, choices, isSuggested]);
  const toggle = useLatestCallback(({ localAssetId: id }) => choose([id], !ids.has(id)));
  return { ids, toggle, choose };
}

const isFavorite = (entry) => entry.isFavorite;

/** The preselected photos to toggle, what was left out to put back, and the way to Confirm. */
export function Selection({ preselection: { chosen, leftOut }, assets, memory, tripId }) {
  const findStanding = useStandings(tripId);
  const entries = useMemo(
    () => chosen.concat(leftOut.map(({ entry }) => entry)),
    [chosen, leftOut],
  );
  const suggested = useMemo(
    () =>
      sortBy(
        chosen.map((entry) => showAsset(entry, assets)),
        getAssetDay,
      ),
    [chosen, assets],
  );
  const startsTicked = useCallback(
    ({ id }, at) => at < chosen.length && !findStanding(id),
    [chosen, findStanding],
  );
  const selection = useMarks(entries, memory.ticks, startsTicked);
  const favorites = useMarks(entries, memory.hearts, isFavorite);
  const [showsLeftOut, setShowsLeftOut] = useState(chosen.length === 0);

  function toggleDay(ofDay) {
    const ids = listIds(ofDay);
    if (isGroupSelected(ofDay, selection.ids, findStanding)) selection.choose(ids, false);
    else
      selection.choose(
        ids.filter((id) => !findStanding(id)),
        true,
      );
  }

  const tab = (label, { length }, isLeftOut, testID) => (
    <Chip
      label={`${label} · ${formatNumber(length)}`}
      selected={showsLeftOut === isLeftOut}
      onPress={() => setShowsLeftOut(isLeftOut)}
      testID={testID}
    />
  );

  return (
    <>
      {leftOut.length > 0 && chosen.length > 0 ? (
        <View role="radiogroup" style={styles.tabs}>
          {tab('Suggested', chosen, false, 'show-suggested')}
          {tab('Left out', leftOut, true, 'show-left-out')}
        </View>
      ) : null}
      {showsLeftOut ? (
        <LeftOutList
          leftOut={leftOut}
          showAsset={(entry) => showAsset(entry, assets)}
          selectedIds={selection.ids}
          onChoose={selection.choose}
        />
      ) : (
        <PhotoGrid
          assets={suggested}
          selectedIds={selection.ids}
          favoriteIds={favorites.ids}
          findStanding={findStanding}
          onToggle={selection.toggle}
          onToggleDay={toggleDay}
          onToggleFavorite={favorites.toggle}
        />
      )}
      <PickFooter
        assets={Array.from(selection.ids, (id) => assets.get(id))}
        favoriteIds={[...favorites.ids]}
        tripId={tripId}
        isOneTrip
      />
    </>
  );
}

Selection.propTypes = {
  preselection: PropTypes.object.isRequired,
  assets: PropTypes.instanceOf(Map).isRequired,
  memory: PropTypes.object.isRequired,
  tripId: PropTypes.string,
};

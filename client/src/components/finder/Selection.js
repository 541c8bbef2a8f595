import sortBy from 'lodash/sortBy';
import PropTypes from 'prop-types';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { selectionStyles as styles } from '../../styles/finder';
import { toDeviceTime } from '../../utils/deviceTime';
import { formatNumber } from '../../utils/format';
import { Chip } from '../common/Chip';
import { getAssetDay } from '../picker/dayRows';
import { PhotoGrid } from '../picker/PhotoGrid';
import { PickFooter } from '../picker/PickFooter';
import { LeftOutList } from './LeftOutList';

const shownAsset = (asset, { wallClock, isFavorite }) => ({
  ...asset,
  isFavorite,
  createdAt: wallClock === null ? asset.createdAt : toDeviceTime(wallClock),
});

/** A set of assets' ids. Toggling several turns them all on, unless they all are. */
function useChoice(initialAssets) {
  const [ids, setIds] = useState(() => new Set(initialAssets.map((asset) => asset.localAssetId)));
  const toggleAll = useCallback((assets) => {
    setIds((old) => {
      const toggled = assets.map((asset) => asset.localAssetId);
      const next = new Set(old);
      const isOn = toggled.every((id) => old.has(id));
      toggled.forEach((id) => (isOn ? next.delete(id) : next.add(id)));
      return next;
    });
  }, []);
  const toggle = useCallback((asset) => toggleAll([asset]), [toggleAll]);
  return { ids, toggle, toggleAll };
}

/** The preselected photos to toggle, what was left out to put back, and the way to Confirm. */
export function Selection({ preselection, assets }) {
  const { suggested, leftOut } = useMemo(() => {
    const assetOf = (entry) => shownAsset(assets.get(entry.id), entry);
    return {
      suggested: sortBy(preselection.chosen.map(assetOf), getAssetDay),
      leftOut: preselection.leftOut.map(({ entry, reason }) => ({ ...assetOf(entry), reason })),
    };
  }, [preselection, assets]);
  const all = [...suggested, ...leftOut];
  const selection = useChoice(suggested);
  const favorites = useChoice(all.filter((asset) => asset.isFavorite));
  const [showsLeftOut, setShowsLeftOut] = useState(suggested.length === 0);
  const selected = all.filter((asset) => selection.ids.has(asset.localAssetId));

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
      {leftOut.length > 0 ? (
        <View role="radiogroup" style={styles.tabs}>
          {tab('Suggested', suggested, false, 'show-suggested')}
          {tab('Left out', leftOut, true, 'show-left-out')}
        </View>
      ) : null}
      {showsLeftOut ? (
        <LeftOutList assets={leftOut} selectedIds={selection.ids} onToggle={selection.toggle} />
      ) : (
        <PhotoGrid
          assets={suggested}
          selectedIds={selection.ids}
          favoriteIds={favorites.ids}
          onToggle={selection.toggle}
          onToggleDay={selection.toggleAll}
          onToggleFavorite={favorites.toggle}
        />
      )}
      <PickFooter assets={selected} favoriteIds={[...favorites.ids]} />
    </>
  );
}

Selection.propTypes = {
  preselection: PropTypes.object.isRequired,
  assets: PropTypes.instanceOf(Map).isRequired,
};

import sortBy from 'lodash/sortBy';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/finder/Selection.styles';
import { deviceTimeOf } from '../../utils/deviceTime';
import { formatNumber } from '../../utils/format';
import { Chip } from '../common/Chip';
import { dayOf } from '../picker/dayRows';
import { PhotoGrid } from '../picker/PhotoGrid';
import { PickFooter } from '../picker/PickFooter';
import { LeftOutList } from './LeftOutList';
import { useChoice } from './useChoice';

const shownAsset = (asset, { wallClock, isFavorite }) => ({
  ...asset,
  isFavorite,
  createdAt: wallClock === null ? asset.createdAt : deviceTimeOf(wallClock),
});

/** The preselected photos to toggle, what was left out to put back, and the way to Confirm. */
export function Selection({ preselection, assets }) {
  const { suggested, leftOut } = useMemo(() => {
    const assetOf = (entry) => shownAsset(assets.get(entry.id), entry);
    return {
      suggested: sortBy(preselection.chosen.map(assetOf), dayOf),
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

import { parseISO } from 'date-fns/parseISO';
import sortBy from 'lodash/sortBy';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/finder/Selection.styles';
import { formatNumber } from '../../utils/format';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ConfirmPickSheet } from '../picker/ConfirmPickSheet';
import { dayOf } from '../picker/dayRows';
import { PhotoGrid } from '../picker/PhotoGrid';
import { countAssets } from '../picker/pickWords';
import { LeftOutList } from './LeftOutList';
import { useChoice } from './useChoice';

/** The grid shows times in the device's zone, so it gets the trip's wall clock as such a time. */
function shownAsset(asset, { wallClock }) {
  if (wallClock === null) return asset;
  return {
    ...asset,
    createdAt: parseISO(new Date(wallClock).toISOString().slice(0, -1)).getTime(),
  };
}

/** The preselected photos to toggle, what was left out to put back, and the way to Confirm. */
export function Selection({ preselection, assets }) {
  const { suggested, leftOut } = useMemo(() => {
    const assetOf = (entry) => ({
      ...shownAsset(assets.get(entry.id), entry),
      isFavorite: entry.isFavorite,
    });
    return {
      suggested: sortBy(preselection.chosen.map(assetOf), dayOf),
      leftOut: preselection.leftOut.map(({ entry, reason }) => ({ ...assetOf(entry), reason })),
    };
  }, [preselection, assets]);
  const all = [...suggested, ...leftOut];
  const selection = useChoice(suggested);
  const favorites = useChoice(all.filter((asset) => asset.isFavorite));
  const [showsLeftOut, setShowsLeftOut] = useState(suggested.length === 0);
  const [isConfirming, setConfirming] = useState(false);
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
      <View style={styles.footer}>
        <Button
          label={selected.length > 0 ? `Use ${countAssets(selected)}` : 'Select photos to go on'}
          disabled={selected.length === 0}
          onPress={() => setConfirming(true)}
          testID="use-picked"
        />
      </View>
      {isConfirming ? (
        <ConfirmPickSheet
          assets={selected}
          favoriteIds={[...favorites.ids]}
          onClose={() => setConfirming(false)}
        />
      ) : null}
    </>
  );
}

Selection.propTypes = {
  preselection: PropTypes.object.isRequired,
  assets: PropTypes.instanceOf(Map).isRequired,
};

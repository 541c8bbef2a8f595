import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { FlatList, Platform, useWindowDimensions, View } from 'react-native';
import { GAP, photoGridStyles as styles } from '../../styles/picker';
import { TOUCH_SIZE } from '../../theme';
import { AssetTile } from './AssetTile';
import { DayHeading } from './DayHeading';
import { dayRows } from './dayRows';
import { isGroupSelected } from './useSelection';

const WIDEST_TILE = 128;
// A browser decodes every thumbnail itself, so tiles out of sight would delay those in it.
const SCREENS_DRAWN = Platform.OS === 'web' ? 2 : 5;

/**
 * Assets by day, in the order given. Keep the handlers stable, so that a tap redraws one tile.
 * `onToggleDay` gets that day's assets; `onToggleFavorite` puts a heart on each selected tile.
 */
export function PhotoGrid(props) {
  const { assets, selectedIds, favoriteIds, findStanding, header, onEndReached } = props;
  const { onToggle, onToggleDay, onToggleFavorite } = props;
  const { width, fontScale } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const columns = Math.ceil(width / WIDEST_TILE);
  const side = (width - GAP * (columns - 1)) / columns;
  const headingHeight = Math.max(TOUCH_SIZE + 8, 32 * fontScale);
  const rows = useMemo(
    () => dayRows(assets, { columns, headingHeight, lineHeight: side + GAP }),
    [assets, columns, headingHeight, side],
  );

  const renderRow = ({ item: row }) =>
    row.isHeading ? (
      <DayHeading
        assets={row.assets}
        height={row.length}
        isSelected={isGroupSelected(row.assets, selectedIds, findStanding)}
        onToggle={onToggleDay}
      />
    ) : (
      <View style={styles.line}>
        {row.assets.map((asset) => (
          <AssetTile
            key={asset.localAssetId}
            asset={asset}
            side={side}
            isSelected={selectedIds.has(asset.localAssetId)}
            standing={findStanding(asset.localAssetId)}
            isFavorite={favoriteIds?.has(asset.localAssetId)}
            onToggle={onToggle}
            onToggleFavorite={onToggleFavorite}
          />
        ))}
      </View>
    );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index].length,
        offset: headerHeight + rows[index].offset,
      })}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
      }
      maxToRenderPerBatch={3}
      windowSize={SCREENS_DRAWN}
      onEndReached={onEndReached}
      testID="photo-grid"
    />
  );
}

PhotoGrid.propTypes = {
  assets: PropTypes.array.isRequired,
  selectedIds: PropTypes.instanceOf(Set).isRequired,
  favoriteIds: PropTypes.instanceOf(Set),
  findStanding: PropTypes.func.isRequired,
  header: PropTypes.node,
  onToggle: PropTypes.func.isRequired,
  onToggleDay: PropTypes.func.isRequired,
  onToggleFavorite: PropTypes.func,
  onEndReached: PropTypes.func,
};

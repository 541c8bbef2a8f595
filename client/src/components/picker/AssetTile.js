import { format } from 'date-fns/format';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { assetTileStyles as styles } from '../../styles/picker';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AssetPhoto } from '../photos/AssetPhoto';
import { CheckMark } from './CheckMark';

function formatDuration(durationSec) {
  const seconds = Math.ceil(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const STANDINGS = { present: 'In the trip', removed: 'Removed' };

const describeAsset = ({ kind, name, createdAt }, mark) =>
  [kind === 'video' ? 'Video' : 'Photo', name, createdAt && format(createdAt, 'HH:mm'), mark]
    .filter(Boolean)
    .join(', ');

function Tile(props) {
  const { asset, side, standing, isSelected, isFavorite = false } = props;
  const { onToggle, onToggleFavorite } = props;
  const mark = STANDINGS[standing];
  return (
    <View style={{ width: side, height: side }}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={describeAsset(asset, mark)}
        style={[styles.tile, isSelected && styles.selected]}
        onPress={() => onToggle(asset)}
        testID="asset-tile"
      >
        <AssetPhoto
          localAssetId={asset.localAssetId}
          style={[styles.photo, isSelected ? styles.selectedPhoto : mark && styles.known]}
        />
        <View style={styles.check}>
          <CheckMark isChecked={isSelected} onPhoto />
        </View>
        <View style={styles.badges}>
          {asset.kind === 'video' ? (
            <View style={styles.badge} testID="video-badge">
              <Icon name="videocam" size={13} color={colors.onPrimary} />
              {asset.durationSec ? (
                <Text style={styles.badgeText}>{formatDuration(asset.durationSec)}</Text>
              ) : null}
            </View>
          ) : null}
          {mark ? (
            <View style={styles.badge}>
              <Text style={styles.badgeText}>{mark}</Text>
            </View>
          ) : null}
        </View>
      </Touchable>
      {onToggleFavorite && isSelected ? (
        <Touchable
          role="checkbox"
          aria-checked={isFavorite}
          aria-label={`Favorite: ${asset.name}`}
          style={styles.favorite}
          onPress={() => onToggleFavorite(asset)}
          testID="asset-favorite"
        >
          <View style={styles.heart}>
            <Icon name={isFavorite ? 'heart' : 'heart-outline'} size={15} color={colors.primary} />
          </View>
        </Touchable>
      ) : null}
    </View>
  );
}

Tile.propTypes = {
  asset: PropTypes.object.isRequired,
  side: PropTypes.number.isRequired,
  standing: PropTypes.oneOf(Object.keys(STANDINGS)),
  isSelected: PropTypes.bool.isRequired,
  isFavorite: PropTypes.bool,
  onToggle: PropTypes.func.isRequired,
  onToggleFavorite: PropTypes.func,
};

export const AssetTile = memo(Tile);

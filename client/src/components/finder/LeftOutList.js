import { format } from 'date-fns/format';
import Checkbox from 'expo-checkbox';
import PropTypes from 'prop-types';
import { FlatList, Text, View } from 'react-native';
import { leftOutListStyles as styles } from '../../styles/finder';
import { colors, text } from '../../theme';
import { ListRow } from '../common/ListRow';
import { AssetPhoto } from '../photos/AssetPhoto';

const REASONS = {
  screenshot: 'Screenshot',
  burst: 'Repeat in a burst',
  duplicate: 'Near-duplicate',
  undated: 'Saved or received, with no capture time',
};

const describeAsset = ({ name, createdAt }) =>
  `${format(createdAt, 'EEE d MMM, HH:mm')} · ${name.split('/').pop()}`;

/** What the preselection left out, each with its `reason`. */
export function LeftOutList({ assets, selectedIds, onToggle }) {
  function renderAsset({ item: asset }) {
    const isSelected = selectedIds.has(asset.localAssetId);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<AssetPhoto localAssetId={asset.localAssetId} style={styles.photo} />}
        title={REASONS[asset.reason]}
        detail={describeAsset(asset)}
        trailing={
          // The whole row is the control.
          <View aria-hidden style={styles.inert}>
            <Checkbox value={isSelected} color={colors.primary} style={styles.checkbox} />
          </View>
        }
        onPress={() => onToggle(asset)}
        testID="left-out"
      />
    );
  }
  return (
    <FlatList
      data={assets}
      keyExtractor={(asset) => asset.localAssetId}
      renderItem={renderAsset}
      ListHeaderComponent={<Text style={text.secondary}>Tick any to put it back.</Text>}
      contentContainerStyle={styles.list}
      windowSize={5}
    />
  );
}

LeftOutList.propTypes = {
  assets: PropTypes.array.isRequired,
  selectedIds: PropTypes.instanceOf(Set).isRequired,
  onToggle: PropTypes.func.isRequired,
};

import { format } from 'date-fns/format';
import Checkbox from 'expo-checkbox';
import PropTypes from 'prop-types';
import { FlatList, Text, View } from 'react-native';
import { leftOutListStyles as styles } from '../../styles/finder';
import { colors, text } from '../../theme';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { AssetPhoto } from '../photos/AssetPhoto';

const REASONS = {
  screenshot: 'Screenshot',
  burst: 'Repeat in a burst',
  duplicate: 'Near-duplicate',
  undated: 'Saved or received, with no capture time',
  dayBefore: 'The day before, with no place',
  dayAfter: 'The day after, with no place',
  placeless: 'No place',
  lone: 'The only photo from that place',
  home: 'Near home',
};

function describeAsset({ name, createdAt }, reason) {
  const pattern = reason === 'undated' ? 'd MMM yyyy' : 'd MMM yyyy, HH:mm';
  return `${createdAt === null ? 'No date' : format(createdAt, pattern)} · ${name.split('/').pop()}`;
}

/** What the preselection left out, as `{ entry, reason }`. `onChoose` gets ids, and on or off. */
export function LeftOutList({ leftOut, showAsset, selectedIds, onChoose }) {
  const isAll = leftOut.every(({ entry }) => selectedIds.has(entry.id));
  const listIds = () => leftOut.map(({ entry }) => entry.id);

  function renderRow({ item: { entry, reason } }) {
    const isSelected = selectedIds.has(entry.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<AssetPhoto localAssetId={entry.id} style={styles.photo} />}
        title={REASONS[reason]}
        detail={describeAsset(showAsset(entry), reason)}
        trailing={
          // The whole row is the control.
          <View aria-hidden inert style={styles.inert}>
            <Checkbox value={isSelected} color={colors.primary} style={styles.checkbox} />
          </View>
        }
        onPress={() => onChoose([entry.id], !isSelected)}
        testID="left-out"
      />
    );
  }
  return (
    <FlatList
      data={leftOut}
      keyExtractor={({ entry }) => entry.id}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.head}>
          <Text style={text.secondary}>Tick any that you want.</Text>
          <Chip label={isAll ? 'Clear' : 'Tick all'} onPress={() => onChoose(listIds(), !isAll)} />
        </View>
      }
      contentContainerStyle={styles.list}
      windowSize={5}
    />
  );
}

LeftOutList.propTypes = {
  leftOut: PropTypes.array.isRequired,
  showAsset: PropTypes.func.isRequired,
  selectedIds: PropTypes.instanceOf(Set).isRequired,
  onChoose: PropTypes.func.isRequired,
};

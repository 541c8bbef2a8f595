import partition from 'lodash/partition';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { placesVisited, preselect } from '#core/finder';
import { candidateCardStyles as styles } from '../../styles/finder';
import { colors, text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AssetPhoto } from '../photos/AssetPhoto';
import { countAssets } from '../picker/pickWords';

const THUMBNAILS = 4;

/** Favorites, then photos spread over the whole trip. */
function pickSamples(chosen) {
  const [favorites, others] = partition(chosen, 'isFavorite');
  const spread = times(THUMBNAILS, (at) => others[Math.floor((at * others.length) / THUMBNAILS)]);
  return uniq([...favorites, ...spread.filter(Boolean)]).slice(0, THUMBNAILS);
}

export function CandidateCard({ candidate, gazetteer, onOpen }) {
  const { chosen } = useMemo(() => preselect(candidate), [candidate]);
  const visited = useMemo(() => placesVisited(candidate, gazetteer), [candidate, gazetteer]);
  const title = candidate.isAllDates ? 'All photos from these dates' : (visited.title ?? 'A trip');
  const dates = formatDateRange(candidate.startDate, candidate.endDate);
  const names = visited.names.filter((name) => !title.includes(name));
  const samples = pickSamples(chosen);
  return (
    <Touchable style={styles.card} onPress={() => onOpen(title)} testID="candidate">
      <View style={styles.head}>
        <View style={styles.words}>
          <Text style={text.heading} numberOfLines={2}>
            {title}
          </Text>
          <Text style={text.secondary}>
            {dates} · {countAssets(chosen) || 'nothing suggested'}
          </Text>
          {names.length > 0 ? (
            <Text style={text.secondary} numberOfLines={2}>
              {names.join(', ')}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-forward" size={20} color={colors.secondary} />
      </View>
      {samples.length > 0 ? (
        <View style={styles.strip}>
          {samples.map(({ id }) => (
            <AssetPhoto key={id} localAssetId={id} style={styles.photo} />
          ))}
        </View>
      ) : null}
    </Touchable>
  );
}

CandidateCard.propTypes = {
  candidate: PropTypes.object.isRequired,
  gazetteer: PropTypes.object.isRequired,
  onOpen: PropTypes.func.isRequired,
};

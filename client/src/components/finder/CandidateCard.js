import partition from 'lodash/partition';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { preselect } from '#core/finder';
import { candidateCardStyles as styles } from '../../styles/finder';
import { colors, text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AssetPhoto } from '../photos/AssetPhoto';
import { CheckMark } from '../picker/CheckMark';
import { countAssets } from '../picker/pickWords';
import { countStrays, nameCandidate } from './candidateWords';
import { useBuiltTrip } from './useBuiltTrip';

const THUMBNAILS = 4;

/** Favorites, then photos spread over the whole trip. */
function pickSamples(chosen) {
  const [favorites, others] = partition(chosen, 'isFavorite');
  const spread = times(THUMBNAILS, (at) => others[Math.floor((at * others.length) / THUMBNAILS)]);
  return uniq([...favorites, ...spread.filter(Boolean)]).slice(0, THUMBNAILS);
}

function describeCandidate(candidate, gazetteer) {
  const { chosen } = preselect(candidate);
  const dates = formatDateRange(candidate.startDate, candidate.endDate);
  const detail =
    candidate.kind === 'rest'
      ? countStrays(candidate)
      : `${dates} · ${countAssets(chosen) || 'nothing suggested'}`;
  return { ...nameCandidate(candidate, gazetteer), detail, samples: pickSamples(chosen) };
}

/** One result. With `onTick` it can be ticked, to be taken together with others. */
export function CandidateCard({ candidate, gazetteer, isTicked, onTick, onOpen, onWiden }) {
  const { title, names, detail, samples } = useMemo(
    () => describeCandidate(candidate, gazetteer),
    [candidate, gazetteer],
  );
  const built = useBuiltTrip(candidate);
  const { whole, kind } = candidate;
  return (
    <View style={styles.card}>
      <Touchable
        style={styles.body}
        onPress={onOpen}
        testID={kind === 'rest' ? 'other-photos' : 'candidate'}
      >
        <View style={styles.head}>
          <View style={styles.words}>
            <Text style={text.heading} numberOfLines={2}>
              {title}
            </Text>
            <Text style={text.secondary}>{detail}</Text>
            {names.length > 0 ? (
              <Text style={text.secondary} numberOfLines={2}>
                {names.join(', ')}
              </Text>
            ) : null}
          </View>
          <View style={styles.corner}>
            {onTick ? null : <Icon name="chevron-forward" size={20} color={colors.secondary} />}
          </View>
        </View>
        {built ? (
          <Chip icon="checkmark-done" label={`Already built: ${built.title}`} style={styles.chip} />
        ) : null}
        {samples.length > 0 ? (
          <View style={styles.strip}>
            {samples.map(({ id }) => (
              <AssetPhoto key={id} localAssetId={id} style={styles.photo} />
            ))}
          </View>
        ) : null}
      </Touchable>
      {onTick ? (
        <Touchable
          role="checkbox"
          aria-checked={isTicked}
          aria-label={`Take together: ${title}, ${detail}`}
          style={styles.tick}
          onPress={onTick}
          testID="take-together"
        >
          <CheckMark isChecked={isTicked} />
        </Touchable>
      ) : null}
      {whole ? (
        <View style={styles.cut} testID="cut-short">
          <Text style={[text.secondary, styles.words]}>
            Your dates cut this trip short. It ran {formatDateRange(whole.startDate, whole.endDate)}
            .
          </Text>
          <Button kind="text" label="Whole trip" onPress={() => onWiden(whole)} />
        </View>
      ) : null}
    </View>
  );
}

CandidateCard.propTypes = {
  candidate: PropTypes.object.isRequired,
  gazetteer: PropTypes.object.isRequired,
  isTicked: PropTypes.bool.isRequired,
  onTick: PropTypes.func,
  onOpen: PropTypes.func.isRequired,
  onWiden: PropTypes.func.isRequired,
};

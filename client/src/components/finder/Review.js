import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Text, View } from 'react-native';
import { findRivals, preselect } from '#core/finder';
import { measureLooks } from '../../services/finder/looks';
import { reviewStyles as styles } from '../../styles/finder';
import { text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { Chip } from '../common/Chip';
import { useBackButton } from '../common/useBackButton';
import { Banner } from '../picker/Banner';
import { Selection } from './Selection';
import { useBuiltTrip } from './useBuiltTrip';
import { WorkBar } from './WorkBar';

/** Measures a candidate's near-duplicates into `looks`, and then gives its preselection. */
function usePreselection(candidate, looks) {
  const rivals = useMemo(() => findRivals(candidate), [candidate]);
  const [done, setDone] = useState(0);
  const [preselection, setPreselection] = useState(null);
  const measuring = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    measuring.current = controller;
    measureLooks(rivals, looks, { signal: controller.signal, onProgress: setDone }).then(() =>
      setPreselection(preselect(candidate, looks)),
    );
    return () => controller.abort();
  }, [candidate, rivals, looks]);

  return { preselection, done, total: rivals.length, skip: () => measuring.current.abort() };
}

/** `memory` outlasts a review: the measured `looks`, and the user's `ticks` and `hearts`. */
export function Review({ found: { candidate, title, assets }, memory, onClose }) {
  const navigation = useNavigation();
  const { preselection, done, total, skip } = usePreselection(candidate, memory.looks);
  const built = useBuiltTrip(candidate);
  const [wantsNewTrip, setWantsNewTrip] = useState(false);
  useBackButton(onClose);
  const target = (label, isNew) => (
    <Chip label={label} selected={wantsNewTrip === isNew} onPress={() => setWantsNewTrip(isNew)} />
  );

  return (
    <View style={styles.review} testID="finder-review">
      {built ? (
        <Banner
          message={`You have built this trip already: ${built.title}.`}
          action="Open"
          onPress={() => navigation.navigate('TripEditor', { tripId: built.id })}
        />
      ) : null}
      <View style={styles.head}>
        <Text role="heading" style={text.title} numberOfLines={2}>
          {title}
        </Text>
        {candidate.startDate ? (
          <Text style={text.secondary}>
            {formatDateRange(candidate.startDate, candidate.endDate)}
          </Text>
        ) : null}
        {built ? (
          <View role="radiogroup" style={styles.targets}>
            {target('Add what it lacks', false)}
            {target('Build anew', true)}
          </View>
        ) : null}
      </View>
      {preselection ? (
        <Selection
          {...{ preselection, assets, memory }}
          tripId={wantsNewTrip ? undefined : built?.id}
        />
      ) : (
        <WorkBar
          doing="Comparing similar shots"
          {...{ done, total }}
          action="Skip"
          onPress={skip}
        />
      )}
    </View>
  );
}

Review.propTypes = {
  found: PropTypes.object.isRequired,
  memory: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};

import PropTypes from 'prop-types';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Text, View } from 'react-native';
import { findRivals, preselect } from '#core/finder';
import { measureSharpness } from '../../services/finder/sharpness';
import { reviewStyles as styles } from '../../styles/finder';
import { text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { useBackButton } from '../common/useBackButton';
import { Selection } from './Selection';
import { WorkBar } from './WorkBar';

/** Measures a candidate's near-duplicates, and then gives its preselection. */
function usePreselection(candidate) {
  const rivals = useMemo(() => findRivals(candidate), [candidate]);
  const [done, setDone] = useState(0);
  const [preselection, setPreselection] = useState(null);
  const measuring = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    measuring.current = controller;
    measureSharpness(rivals, { signal: controller.signal, onProgress: setDone }).then((sharpness) =>
      setPreselection(preselect(candidate, sharpness)),
    );
    return () => controller.abort();
  }, [candidate, rivals]);

  return { preselection, done, total: rivals.length, skip: () => measuring.current.abort() };
}

export function Review({ found: { candidate, title, assets }, onClose }) {
  const { preselection, done, total, skip } = usePreselection(candidate);
  useBackButton(onClose);
  return (
    <View style={styles.review} testID="finder-review">
      <View style={styles.head}>
        <Text role="heading" style={text.title} numberOfLines={2}>
          {title}
        </Text>
        <Text style={text.secondary}>
          {formatDateRange(candidate.startDate, candidate.endDate)}
        </Text>
      </View>
      {preselection ? (
        <Selection preselection={preselection} assets={assets} />
      ) : (
        <WorkBar doing="Finding the sharpest" {...{ done, total }} action="Skip" onPress={skip} />
      )}
    </View>
  );
}

Review.propTypes = { found: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired };

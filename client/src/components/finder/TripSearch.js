import xor from 'lodash/xor';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { combineCandidates } from '#core/finder';
import { CHOOSES_FILES } from '../../services/device/library';
import { pageStyles } from '../../styles/common';
import { tripSearchStyles as styles } from '../../styles/finder';
import { formatCount } from '../../utils/format';
import { Button } from '../common/Button';
import { Banner } from '../picker/Banner';
import { SkippedFiles } from '../picker/SkippedFiles';
import { useFileChooser } from '../picker/useFileChooser';
import { CandidateCard } from './CandidateCard';
import { nameCandidate } from './candidateWords';
import { DatesField } from './DatesField';
import { PlaceField } from './PlaceField';
import { ScanButtons } from './ScanButtons';
import { ScanStatus } from './ScanStatus';
import { useCandidates } from './useCandidates';
import { useDevicePlaces } from './useDevicePlaces';
import { usePlaceSearch } from './usePlaceSearch';
import { useScan } from './useScan';

/** The Finder's form and its candidates. `onOpen` gets `{ candidate, title, assets }`. */
export function TripSearch({ onOpen }) {
  const { gazetteer, hasFailed, retry } = useDevicePlaces();
  const search = usePlaceSearch(gazetteer);
  const [range, setRange] = useState(null);
  // A browser has read its files already, and those outside the range tell where home is.
  const scan = useScan(CHOOSES_FILES ? null : range);
  const [isPartlyRead, setPartlyRead] = useState(false);
  const chooser = useFileChooser({
    onChosen() {
      setPartlyRead(false);
      scan.start();
    },
  });
  const { place } = search;
  const { found } = scan;

  const { candidates, assets, isSearching } = useCandidates(found, { place, range, gazetteer });
  const [tickedIds, setTickedIds] = useState([]);
  const ticked = candidates.filter(({ id }) => tickedIds.includes(id));

  function open(taken) {
    const candidate = combineCandidates(taken);
    onOpen({ candidate, title: nameCandidate(candidate, gazetteer).title, assets });
  }

  /** Widens the dates to take in a whole trip, and keeps the other results. */
  function widenRange(whole) {
    const dates = [range, whole].flatMap(Object.values).sort();
    setRange({ startDate: dates[0], endDate: dates[3] });
  }

  function stopReading() {
    chooser.cancel();
    setPartlyRead(true);
  }

  const header = (
    <View style={styles.form}>
      <PlaceField search={search} />
      <DatesField range={range} onChange={setRange} />
      <ScanStatus
        status={isPartlyRead ? 'partlyRead' : scan.status}
        isReading={Boolean(chooser.progress) || isSearching}
        kinds={candidates.map(({ kind }) => kind)}
        place={place}
        range={range}
      />
    </View>
  );

  return (
    <>
      {hasFailed ? (
        <Banner message="The table of places could not be loaded." action="Retry" onPress={retry} />
      ) : null}
      <SkippedFiles skipped={[...chooser.skipped, ...(found?.skipped ?? [])]} />
      <FlatList
        data={candidates}
        renderItem={({ item }) => (
          <CandidateCard
            candidate={item}
            gazetteer={gazetteer}
            isTicked={ticked.includes(item)}
            onTick={candidates.length > 1 ? () => setTickedIds(xor(tickedIds, [item.id])) : null}
            onOpen={() => open([item])}
            onWiden={widenRange}
          />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={4}
        windowSize={5}
      />
      {ticked.length > 0 ? (
        <View style={pageStyles.footer}>
          <Button
            label={`Review ${formatCount(ticked.length, 'result', 'results as one trip')}`}
            onPress={() => open(ticked)}
            testID="review-together"
          />
        </View>
      ) : (
        <ScanButtons
          scan={scan}
          chooser={chooser}
          onStopReading={stopReading}
          isReady={Boolean(gazetteer)}
          mayStart={search.settle}
        />
      )}
    </>
  );
}

TripSearch.propTypes = { onOpen: PropTypes.func.isRequired };

import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { findCandidates } from '#core/finder';
import { CHOOSES_FILES } from '../../services/device/library';
import { tripSearchStyles as styles } from '../../styles/finder';
import { Banner } from '../picker/Banner';
import { SkippedFiles } from '../picker/SkippedFiles';
import { useFileChooser } from '../picker/useFileChooser';
import { CandidateCard } from './CandidateCard';
import { DatesField } from './DatesField';
import { PlaceField } from './PlaceField';
import { ScanButtons } from './ScanButtons';
import { ScanStatus } from './ScanStatus';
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

  const candidates = useMemo(() => {
    if (!found || !gazetteer) return [];
    return findCandidates(found.entries, { place, range, readBackTo: found.readBackTo, gazetteer });
  }, [found, gazetteer, place, range]);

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
        isReading={Boolean(chooser.progress)}
        tripCount={candidates.filter((candidate) => !candidate.isAllDates).length}
        hasResults={candidates.length > 0}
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
            onOpen={(title) => onOpen({ candidate: item, title, assets: found.assets })}
          />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={4}
        windowSize={5}
      />
      <ScanButtons
        scan={scan}
        chooser={chooser}
        onStopReading={stopReading}
        isReady={Boolean(gazetteer)}
        mayStart={search.settle}
      />
    </>
  );
}

TripSearch.propTypes = { onOpen: PropTypes.func.isRequired };

import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { CHOOSES_FILES } from '../../services/device/library';
import { useStandings } from '../../stores/picks';
import { libraryPickerStyles as styles } from '../../styles/picker';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';
import { Banner } from './Banner';
import { PhotoGrid } from './PhotoGrid';
import { PickerBar } from './PickerBar';
import { PickFooter } from './PickFooter';
import { checkCount } from './pickWords';
import { ReadingProgress } from './ReadingProgress';
import { SkippedFiles } from './SkippedFiles';
import { StandingNotice } from './StandingNotice';
import { useFileChooser } from './useFileChooser';
import { useLibrary } from './useLibrary';
import { useSelection } from './useSelection';

function EmptyLibrary({ onChoose }) {
  if (!CHOOSES_FILES) {
    return (
      <MessageCard
        icon="images-outline"
        title="No photos to pick"
        message="Photos and videos show here once they are in this phone's library."
      />
    );
  }
  return (
    <MessageCard
      icon="images-outline"
      title="Choose your trip's photos"
      message="JPEG, HEIC, PNG, WebP, AVIF, MP4 or MOV. They stay on this device until you confirm."
    >
      <Button label="Choose files" onPress={() => onChoose({})} testID="choose-files" />
      <Button
        kind="outlined"
        label="Choose a folder"
        onPress={() => onChoose({ folder: true })}
        testID="choose-folder"
      />
    </MessageCard>
  );
}

EmptyLibrary.propTypes = { onChoose: PropTypes.func.isRequired };

export function LibraryPicker({ tripId, isSamples }) {
  const library = useLibrary(isSamples);
  const findStanding = useStandings(tripId);
  const selection = useSelection(library, findStanding);
  const chooser = useFileChooser({ checkCount, onChosen: selection.addNew });
  const { selected, addNew } = selection;
  useEffect(() => {
    if (isSamples) addNew(library.assets);
  }, [isSamples, addNew, library.assets]);

  if (chooser.progress) return <ReadingProgress {...chooser.progress} />;

  const notices = (
    <>
      {library.hasFailed ? (
        <Banner
          message={`The ${isSamples ? 'sample photos' : 'photo library'} could not be read.`}
          action="Retry"
          onPress={library.reload}
        />
      ) : null}
      <SkippedFiles skipped={chooser.skipped} />
    </>
  );

  if (library.assets.length === 0) {
    return (
      <>
        {notices}
        {library.isLoaded ? <EmptyLibrary onChoose={chooser.choose} /> : null}
        {library.isLoaded || library.hasFailed ? null : (
          <ActivityIndicator aria-label="Loading photos" style={styles.loading} />
        )}
      </>
    );
  }
  return (
    <>
      <PickerBar
        count={selected.length}
        total={library.total}
        isAll={selection.isAll}
        onToggleAll={selection.toggleAll}
        onChoose={CHOOSES_FILES && !isSamples ? chooser.choose : undefined}
      />
      {notices}
      {library.next === null ? (
        <StandingNotice
          assets={library.assets}
          findStanding={findStanding}
          selectedIds={selection.ids}
          onTick={selection.add}
        />
      ) : null}
      <PhotoGrid
        findStanding={findStanding}
        assets={library.assets}
        selectedIds={selection.ids}
        onToggle={selection.toggle}
        onToggleDay={selection.toggleDay}
        onEndReached={library.loadMore}
      />
      <PickFooter assets={selected} busy={selection.isLoading} tripId={tripId} />
    </>
  );
}

LibraryPicker.propTypes = { tripId: PropTypes.string, isSamples: PropTypes.bool };

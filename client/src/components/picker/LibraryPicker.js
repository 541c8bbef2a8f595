import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { styles } from '../../styles/picker/LibraryPicker.styles';
import { Button } from '../common/Button';
import { Banner } from './Banner';
import { ConfirmPickSheet } from './ConfirmPickSheet';
import { EmptyLibrary } from './EmptyLibrary';
import { PhotoGrid } from './PhotoGrid';
import { PickerBar } from './PickerBar';
import { checkCount, countAssets } from './pickWords';
import { ReadingProgress } from './ReadingProgress';
import { SkippedFiles } from './SkippedFiles';
import { useFileChooser } from './useFileChooser';
import { useLibrary } from './useLibrary';
import { useSelection } from './useSelection';

export function LibraryPicker({ tripId }) {
  const library = useLibrary();
  const selection = useSelection(library);
  const chooser = useFileChooser({ checkCount, onChosen: selection.add });
  const [isConfirming, setConfirming] = useState(false);
  const { selected } = selection;

  if (chooser.progress) return <ReadingProgress {...chooser.progress} />;

  const notices = (
    <>
      {library.hasFailed ? (
        <Banner
          message="The photo library could not be read."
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
        onChoose={chooser.choose}
      />
      {notices}
      <PhotoGrid
        assets={library.assets}
        selectedIds={selection.ids}
        onToggle={selection.toggle}
        onToggleDay={selection.toggleDay}
        onEndReached={library.loadMore}
      />
      <View style={styles.footer}>
        <Button
          label={selected.length > 0 ? `Use ${countAssets(selected)}` : 'Select photos to go on'}
          busy={selection.isLoading}
          disabled={selected.length === 0}
          onPress={() => setConfirming(true)}
          testID="use-picked"
        />
      </View>
      {isConfirming ? (
        <ConfirmPickSheet assets={selected} tripId={tripId} onClose={() => setConfirming(false)} />
      ) : null}
    </>
  );
}

LibraryPicker.propTypes = { tripId: PropTypes.string };

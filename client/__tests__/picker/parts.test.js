import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AssetPhoto } from '../../src/components/photos/AssetPhoto';
import { PhotoGrid } from '../../src/components/picker/PhotoGrid';
import { ReadingProgress } from '../../src/components/picker/ReadingProgress';
import { SkippedFiles } from '../../src/components/picker/SkippedFiles';
import { useNetwork } from '../../src/stores/network';
import { renderInApp } from '../support/render';

test('a picture that fails to load shows a placeholder until the connection returns', async () => {
  renderInApp(<AssetPhoto localAssetId="7" />);
  const picture = await screen.findByTestId('photo-picture');
  expect(picture.props.source.uri).toBe(
    Platform.OS === 'ios' ? 'ph://7' : 'content://media/external/file/7',
  );

  await act(async () => fireEvent(picture, 'error'));
  expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
  await act(async () => useNetwork.setState({ isOnline: false }));
  expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
  await act(async () => useNetwork.setState({ isOnline: true }));
  expect(screen.getByTestId('photo-picture')).toBeOnTheScreen();
});

test('the grid offers a heart on selected tiles only', async () => {
  const assetOf = (name) => ({ localAssetId: name, name, kind: 'photo', createdAt: null });
  const handlers = { onToggle: jest.fn(), onToggleDay: jest.fn(), onToggleFavorite: jest.fn() };
  const chosen = new Set(['a']);
  const assets = ['a', 'b'].map(assetOf);
  renderInApp(
    <PhotoGrid
      assets={assets}
      selectedIds={chosen}
      favoriteIds={chosen}
      findStanding={() => null}
      {...handlers}
    />,
  );
  await screen.findAllByTestId('photo-picture');

  expect(screen.getByLabelText('Whole day: No date')).not.toBeChecked();
  expect(screen.getByTestId('asset-favorite')).toBeChecked();
  fireEvent.press(screen.getByTestId('asset-favorite'));
  expect(handlers.onToggleFavorite).toHaveBeenCalledWith(assets[0]);
  expect(handlers.onToggle).not.toHaveBeenCalled();
});

test('every file that was left out is named with its cause', async () => {
  const skipped = [
    { file: 'a.jpg', reason: 'The file is empty.' },
    { file: 'b.jpg', reason: 'The file is cut short.' },
  ];
  renderInApp(<SkippedFiles skipped={skipped} />);
  expect(screen.getByText('2 files left out. a.jpg: The file is empty.')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('See all'));
  expect(await screen.findByText('The file is cut short.')).toBeOnTheScreen();
});

test('reading files shows how far it is', () => {
  renderInApp(<ReadingProgress done={1200} total={2000} />);
  expect(screen.getByText('Reading 1,200 of 2,000 files')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { TripEditorScreen } from '../../src/screens/TripEditorScreen';
import { renderScreen } from '../support/render';
import { itemOf, tripWith } from '../support/trips';

export const ROME = { lat: 41.9022, lon: 12.4765 };
export const FLORENCE = { lat: 43.7739, lon: 11.2608 };
export const PATIENTLY = { timeout: 30_000 };

/** An item taken on a day of May 2026, with `when` such as "1 10:00". */
export const taken = (when, fields) => itemOf({ localTime: `2026-05-0${when}`, ...fields });

const last = (elements) => elements[elements.length - 1];
export const press = (element) => act(async () => fireEvent.press(element));
export const pressText = (words) => press(last(screen.getAllByText(words)));
export const pressLabel = (label) => press(last(screen.getAllByLabelText(label)));
export const pressId = (testID) => press(screen.getAllByTestId(testID)[0]);
export const stopNames = () =>
  screen.queryAllByTestId('stop-name').map((name) => name.props.children);

export async function openEditor(items) {
  const tripId = await tripWith(items);
  renderScreen(TripEditorScreen, { params: { tripId }, leadsTo: ['PhotoPicker', 'TripPage'] });
  await screen.findByTestId('trip-editor', {}, PATIENTLY);
  await act(async () => {});
  return tripId;
}

import { screen } from '@testing-library/react-native';
import { TraySheet } from '../../src/components/editor/TraySheet';
import { renderInApp } from '../support/render';

jest.mock('../../src/components/photos/TripPhoto', () => ({ TripPhoto: () => null }));

/** The tray as the buddy Ben sees it, with one photo from each of `authors`. */
function openAsBen(authors) {
  const items = Object.fromEntries(authors.map((id) => [id, { id, addedBy: id, takenAt: null }]));
  const route = { id: 'trip', items, stops: [], trayItemIds: authors };
  const isMineToEdit = ({ addedBy }) => addedBy === 'ben';
  renderInApp(<TraySheet editor={{ route, isMineToEdit, close: jest.fn() }} />);
}

test("a buddy's own photos come first, and only they can be selected", () => {
  openAsBen(['ana', 'ben']);
  const [first, second] = screen.getAllByTestId('tray-photo');
  expect(first).toBeChecked();
  expect(second).toBeDisabled();
});

test('a buddy without photos there is told who can place them', () => {
  openAsBen(['ana']);
  expect(screen.getByText(/^Only the owner/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Drop pin')).toBeNull();
});

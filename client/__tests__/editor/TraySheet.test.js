import { screen } from '@testing-library/react-native';
import { applyEdit, buildRoute, createTrip } from '#core/route';
import { TraySheet } from '../../src/components/editor/TraySheet';
import { renderInApp } from '../support/render';
import { itemOf } from '../support/trips';

jest.mock('../../src/components/photos/TripPhoto', () => ({ TripPhoto: () => null }));

/** The tray as the buddy Ben sees it, with one photo from each of `authors`. */
function openAsBen(authors) {
  const trip = authors.reduce(
    (next, author) => applyEdit(next, { type: 'addItems', items: [itemOf({})] }, author),
    createTrip({ id: 'trip', ownerId: 'ana' }),
  );
  const isMineToEdit = ({ addedBy }) => addedBy === 'ben';
  const editor = { trip, route: buildRoute(trip), isMineToEdit, close: jest.fn() };
  renderInApp(<TraySheet editor={editor} />);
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

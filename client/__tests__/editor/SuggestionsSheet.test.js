import { fireEvent, screen } from '@testing-library/react-native';
import { SuggestionsSheet } from '../../src/components/suggestions/SuggestionsSheet';
import { renderInApp } from '../support/render';

jest.useFakeTimers();

const suggestClock = (camera) => ({
  ...{ id: camera, kind: 'clock', camera, minutes: 60, evidence: 'its photos line up' },
  ...{ itemIds: [], subjectIds: [] },
});

test('after a No, Accept all waits for the list that leaves that suggestion out', () => {
  const suggestions = ['Leica', 'Nikon', 'Canon'].map(suggestClock);
  const editor = { trip: {}, route: { items: {} }, suggestions, close() {}, editWithUndo() {} };
  renderInApp(<SuggestionsSheet editor={editor} />);
  const show = (news) => screen.rerender(<SuggestionsSheet editor={{ ...editor, ...news }} />);

  fireEvent.press(screen.getAllByText('No')[0]);
  show({ trip: {} });
  expect(screen.getByTestId('accept-all')).toBeDisabled();
  expect(screen.getAllByLabelText(/^Accept:/)[0]).toBeDisabled();
  show({ trip: {}, suggestions: suggestions.slice(1) });
  expect(screen.getByTestId('accept-all')).toBeEnabled();
});

import { useState } from 'react';
import { FlatList } from 'react-native';
import { acceptingEdits, decliningEdit } from '#core/suggestions';
import { formatCount } from '../../utils/format';
import { editorShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { toBatch } from '../editor/useUndoableEdits';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionsSheet({ editor }) {
  const { trip, route, suggestions } = editor;
  // A large trip's next suggestions take a moment, in which none may be answered twice.
  const [answered, setAnswered] = useState(null);
  const isOutdated = answered?.suggestions === suggestions && answered.trip !== trip;
  // A split makes a second trip, which Undo cannot take back, so it asks by itself.
  const undoable = suggestions.filter(({ kind }) => kind !== 'split');

  function answer(edit, notice) {
    setAnswered({ suggestions, trip });
    editor.editWithUndo(edit, notice);
  }

  function accept(accepted) {
    const notice = `${formatCount(accepted.length, 'thing')} put right.`;
    answer(toBatch(acceptingEdits(accepted)), notice);
  }

  const acceptOne = (suggestion) =>
    suggestion.kind === 'split'
      ? editor.open('splitTrip', { stopId: suggestion.stop.id })
      : accept([suggestion]);

  return (
    <Sheet
      title={`${formatCount(suggestions.length, 'thing')} to check`}
      onClose={editor.close}
      testID="suggestions-sheet"
    >
      <FlatList
        data={suggestions}
        renderItem={({ item }) => (
          <SuggestionCard
            route={route}
            suggestion={item}
            disabled={isOutdated}
            onAccept={() => acceptOne(item)}
            onDecline={() => answer(decliningEdit(item), 'Left as it is.')}
          />
        )}
      />
      {undoable.length > 1 ? (
        <Button
          label={undoable.length === suggestions.length ? 'Accept all' : 'Accept all but the split'}
          disabled={isOutdated}
          onPress={() => accept(undoable)}
          testID="accept-all"
        />
      ) : null}
    </Sheet>
  );
}

SuggestionsSheet.propTypes = { editor: editorShape.isRequired };

import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

const SUGGESTIONS = 5;

/** What is typed in the place field, what it could mean, and the `place` chosen for it. */
export function usePlaceSearch(gazetteer) {
  const [typed, setTyped] = useState('');
  const [place, setPlace] = useState(null);
  const query = useDeferredValue(place ? '' : typed.trim());
  const suggestions = useMemo(
    () => gazetteer?.search(query, { limit: SUGGESTIONS }) ?? [],
    [gazetteer, query],
  );

  function type(text) {
    setTyped(text);
    setPlace(null);
  }

  function choose(chosen) {
    setTyped(chosen.name);
    setPlace(chosen);
    Keyboard.dismiss();
  }

  /** Takes typed text as its best match, so that it is never ignored. False if it has none. */
  function settle() {
    if (place || !typed.trim()) return true;
    const [best] = gazetteer?.search(typed, { limit: 1 }) ?? [];
    if (best) choose(best);
    return Boolean(best);
  }

  const isUnknown = Boolean(gazetteer && query) && suggestions.length === 0;
  return { typed, place, suggestions, isUnknown, type, choose, settle };
}

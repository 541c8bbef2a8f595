import { useState } from 'react';
import { View } from 'react-native';
import { Page } from '../components/common/Page';
import { Review } from '../components/finder/Review';
import { TripSearch } from '../components/finder/TripSearch';
import { useChoices } from '../components/finder/useChoices';
import { LibraryGate } from '../components/picker/LibraryGate';
import { finderScreenStyles as styles } from '../styles/finder';

export function FinderScreen() {
  const [opened, setOpened] = useState(null);
  const [looks] = useState(() => new Map());
  const memory = { looks, ticks: useChoices(), hearts: useChoices() };
  const close = () => setOpened(null);
  return (
    <Page
      title={opened ? 'Review photos' : 'Find past trips'}
      onBack={opened ? close : undefined}
      testID="finder"
    >
      <LibraryGate>
        {/* The search stays mounted under a review, so that its scan goes on. */}
        <View style={opened ? styles.hidden : styles.shown}>
          <TripSearch onOpen={setOpened} />
        </View>
        {opened ? <Review found={opened} memory={memory} onClose={close} /> : null}
      </LibraryGate>
    </Page>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { cleanHandle } from '#core/accounts';
import { Button } from '../components/common/Button';
import { Page } from '../components/common/Page';
import { RemoteState } from '../components/common/RemoteState';
import { TextField } from '../components/common/TextField';
import { useWatch } from '../components/common/useWatch';
import { PeopleFound } from '../components/people/PeopleFound';
import { TripGrid } from '../components/people/TripGrid';
import { usePublicTrips } from '../stores/remote';
import { exploreScreenStyles as styles } from '../styles/people';

function PublicTrips() {
  const query = usePublicTrips();
  useWatch(query);
  if (!query.data) return <RemoteState query={query} />;

  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return (
    <TripGrid
      trips={query.data.pages.flatMap((page) => page.trips)}
      emptyMessage="No public trips yet. Make one of yours public and publish it to be the first."
      keyboardDismissMode="on-drag"
      onEndReached={loadMore}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button kind="text" label="More trips" busy={query.isFetching} onPress={loadMore} />
        ) : null
      }
      testID="public-trips"
    />
  );
}

export function ExploreScreen() {
  const [typed, setTyped] = useState('');
  const start = cleanHandle(typed);
  return (
    <Page title="Explore" isTab testID="explore">
      <View style={styles.search}>
        <TextField
          label="Find a traveller"
          placeholder="Name or @handle"
          value={typed}
          maxLength={50}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          onChangeText={setTyped}
        />
      </View>
      {start ? <PeopleFound start={start} /> : <PublicTrips />}
    </Page>
  );
}

import { useRemotePages } from '../../stores/remote';
import { Button } from '../common/Button';
import { RemoteState } from '../common/RemoteState';
import { useRefreshOnReturn } from '../common/useRefreshOnReturn';
import { TripGrid } from './TripGrid';

export function PublicTrips() {
  const query = useRemotePages('/explore');
  useRefreshOnReturn(query);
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

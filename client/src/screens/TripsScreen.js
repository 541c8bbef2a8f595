import { useFocusEffect } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../components/common/Button';
import { Chip } from '../components/common/Chip';
import { MessageCard } from '../components/common/MessageCard';
import { Page } from '../components/common/Page';
import { InviteList } from '../components/sharing/InviteList';
import { StartLiveTripButton } from '../components/sharing/StartLiveTripButton';
import { TripCard } from '../components/trip/TripCard';
import { useNetwork } from '../stores/network';
import { refreshTrips, useHasListedTrips, useTripSummaries } from '../stores/trips';
import { tripsScreenStyles as styles } from '../styles/trip';

export function TripsScreen({ navigation }) {
  const summaries = useTripSummaries();
  const hasListed = useHasListedTrips();
  const isOnline = useNetwork((network) => network.isOnline);
  useFocusEffect(useCallback(() => void refreshTrips(), []));

  const pick = (
    <Button icon="images" label="Pick photos" onPress={() => navigation.navigate('PhotoPicker')} />
  );
  const find = (
    <Button
      kind="outlined"
      compact
      label="Find past trips"
      onPress={() => navigation.navigate('Finder')}
    />
  );
  const hasTrips = summaries.length > 0;

  return (
    <Page
      title="Trips"
      isTab
      actions={
        isOnline ? null : (
          <Chip icon="cloud-offline-outline" label="Offline" style={styles.offline} />
        )
      }
      testID="trips"
    >
      {hasTrips ? (
        <FlatList
          data={summaries}
          contentContainerStyle={styles.list}
          initialNumToRender={3}
          windowSize={5}
          ListHeaderComponent={
            <View style={styles.starts}>
              <InviteList />
              {pick}
              <View style={styles.pair}>
                <View style={styles.half}>{find}</View>
                <View style={styles.half}>
                  <StartLiveTripButton />
                </View>
              </View>
            </View>
          }
          renderItem={({ item }) => (
            <TripCard
              summary={item}
              onPress={() => navigation.navigate('TripEditor', { tripId: item.id })}
            />
          )}
        />
      ) : null}
      {!hasTrips && hasListed ? (
        <MessageCard
          above={<InviteList />}
          icon="map-outline"
          title="No trips yet"
          message="Pick the photos of a trip, and they become its route. Nothing is uploaded until you confirm."
          testID="no-trips"
        >
          {pick}
          {find}
          <Button
            kind="text"
            label="Try sample photos"
            onPress={() => navigation.navigate('PhotoPicker', { samples: true })}
          />
          <StartLiveTripButton />
        </MessageCard>
      ) : null}
      {!hasTrips && !hasListed ? (
        <ActivityIndicator aria-label="Loading" style={styles.loading} />
      ) : null}
    </Page>
  );
}

TripsScreen.propTypes = { navigation: PropTypes.object.isRequired };

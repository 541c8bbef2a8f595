import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useMemo, useRef, useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_OVERLAP, tripPageStyles as styles } from '../../styles/tripPage';
import { text } from '../../theme';
import { Chip } from '../common/Chip';
import { RouteMap } from '../map/RouteMap';
import { Itinerary } from '../trip/Itinerary';
import { PhotoSheet } from './PhotoSheet';
import { PhotoWall } from './PhotoWall';
import { TripByline } from './TripByline';
import { TripPageControls } from './TripPageControls';
import { TripPageHeading } from './TripPageHeading';

const CONTROLS_HEIGHT = 56;
// Room for the map's own buttons under the page's.
const MIN_MAP_HEIGHT = 236;

export function TripPage({ route, isMember, isOwner }) {
  const { top, bottom } = useSafeAreaInsets();
  const insets = useMemo(() => ({ top: top + CONTROLS_HEIGHT, bottom: SHEET_OVERLAP }), [top]);
  const isFocused = useIsFocused();
  const itinerary = useRef(null);
  const [showsPhotos, setShowsPhotos] = useState(false);
  const [selectedStopId, setSelectedStopId] = useState(null);
  const [photoId, setPhotoId] = useState(null);

  function findRow(stopId) {
    setSelectedStopId(stopId);
    itinerary.current?.showStop(stopId);
  }

  const header = (
    <View style={styles.header}>
      <TripPageHeading route={route} isOwner={isOwner} />
      <TripByline tripId={route.id} isMember={isMember} />
      <View role="radiogroup" style={styles.views}>
        <Chip label="Itinerary" selected={!showsPhotos} onPress={() => setShowsPhotos(false)} />
        <Chip label="Photos" selected={showsPhotos} onPress={() => setShowsPhotos(true)} />
      </View>
      {route.stopCount === 0 ? (
        <Text style={text.secondary}>No stops yet. They appear as photos are added.</Text>
      ) : null}
    </View>
  );

  return (
    <View style={styles.page} testID="trip-page">
      {isFocused ? <StatusBar style="dark" /> : null}
      <View style={[styles.map, { minHeight: top + MIN_MAP_HEIGHT }]}>
        <RouteMap
          route={route}
          insets={insets}
          selectedStopId={selectedStopId}
          onStopPress={findRow}
          onPhotoPress={setPhotoId}
          onMapPress={() => setSelectedStopId(null)}
        />
      </View>
      <TripPageControls route={route} isMember={isMember} />
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        {showsPhotos ? (
          <PhotoWall route={route} header={header} onPhotoPress={setPhotoId} />
        ) : (
          <Itinerary
            ref={itinerary}
            route={route}
            header={header}
            selectedStopId={selectedStopId}
            onStopPress={(stop) => setSelectedStopId(stop.id)}
            onPhotoPress={setPhotoId}
            onPhotosPress={(stop) => setPhotoId(stop.shotIds[0])}
          />
        )}
      </View>
      {photoId ? <PhotoSheet route={route} itemId={photoId} onShow={setPhotoId} /> : null}
    </View>
  );
}

TripPage.propTypes = {
  route: PropTypes.object.isRequired,
  isMember: PropTypes.bool,
  isOwner: PropTypes.bool,
};

import range from 'lodash/range';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import { MAX_MAP_PHOTOS } from '#core/map';
import { TRAIL_LINE } from '../../../drawing/map/markers';
import { mapStyleShape, traceShape } from '../../../drawing/map/shapes';
import { MapPhoto } from '../MapPhoto';
import { toCoordinate } from './conversions';
import { SteadyMarker } from './SteadyMarker';

export const listTrails = ({ stops }) =>
  stops.map(({ trail }) => trail).filter((trail) => trail.length > 0);

/**
 * A line for every trail, and a fixed set of markers that show whichever photos are in view. The
 * lines are solid, because iOS makes an object of every dash.
 */
export function GoogleTrails({ trace, photos, mapStyle, onPhotoPress, onGroundPress }) {
  const lines = useMemo(() => listTrails(trace).map((trail) => trail.map(toCoordinate)), [trace]);
  if (lines.length === 0) return null;
  return (
    <>
      {lines.map((coordinates, at) => (
        <Polyline
          key={at}
          testID="map-trail"
          coordinates={coordinates}
          zIndex={3}
          strokeColor={mapStyle.colors.route}
          strokeWidth={TRAIL_LINE.width}
        />
      ))}
      {range(MAX_MAP_PHOTOS).map((slot) => {
        const photo = photos[slot];
        return (
          <SteadyMarker
            key={slot}
            testID={photo && 'map-photo'}
            accessibilityLabel={photo?.label}
            point={photo ?? trace.stops[0]}
            isShown={Boolean(photo)}
            look={`${mapStyle.id} ${photo?.id}`}
            zIndex={1}
            onPress={photo && onPhotoPress ? () => onPhotoPress(photo.id) : onGroundPress}
            draw={(onLoad) =>
              photo && <MapPhoto picture={photo.picture} mapStyle={mapStyle} onLoad={onLoad} />
            }
          />
        );
      })}
    </>
  );
}

GoogleTrails.propTypes = {
  trace: traceShape.isRequired,
  photos: PropTypes.array.isRequired,
  mapStyle: mapStyleShape.isRequired,
  onPhotoPress: PropTypes.func,
  onGroundPress: PropTypes.func.isRequired,
};

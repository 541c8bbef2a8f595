import isEqual from 'lodash/isEqual';
import PropTypes from 'prop-types';
import { memo, startTransition, useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { nearestCopy, project, toScreen } from '#core/map';
import { mapStyleShape, viewShape } from '../../../drawing/map/shapes';
import { ownMapStyles as styles } from '../../../styles/map';
import { Touchable } from '../../common/Touchable';
import { DraftPin } from '../DraftPin';
import { LegIcon } from '../LegIcon';
import { MapPhoto } from '../MapPhoto';
import { Pin } from '../Pin';
import { Following } from './Following';

const PinButton = memo(function PinButton({ pin, mapStyle, onPress }) {
  const { order, isOvernight, isSelected, name, label } = pin;
  return (
    <>
      <Touchable
        testID={`pin-${order}`}
        aria-label={label}
        isSelected={isSelected}
        onPress={() => onPress(pin)}
      >
        <Pin pin={pin} mapStyle={mapStyle} />
      </Touchable>
      {isSelected && (
        <View style={styles.calloutRoom} aria-hidden>
          <View style={styles.callout}>
            <Text numberOfLines={1} style={styles.calloutText}>
              {isOvernight ? `${name} · Overnight` : name}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}, isEqual);

PinButton.propTypes = {
  pin: PropTypes.object.isRequired,
  mapStyle: mapStyleShape.isRequired,
  onPress: PropTypes.func.isRequired,
};

const LegButton = memo(function LegButton({ legIcon, mapStyle, onPress }) {
  const { leg, icon, label } = legIcon;
  const Frame = onPress ? Touchable : View;
  const behaviour = onPress ? { onPress: () => onPress(leg) } : { role: 'img', accessible: true };
  return (
    <Frame testID={`map-leg-${leg.mode}`} aria-label={label} {...behaviour}>
      <LegIcon icon={icon} mapStyle={mapStyle} />
    </Frame>
  );
}, isEqual);

LegButton.propTypes = {
  legIcon: PropTypes.object.isRequired,
  mapStyle: mapStyleShape.isRequired,
  onPress: PropTypes.func,
};

const PhotoButton = memo(function PhotoButton({ photo, mapStyle, onPress }) {
  return (
    <Touchable testID="map-photo" aria-label={photo.label} onPress={() => onPress(photo.id)}>
      <MapPhoto picture={photo.picture} mapStyle={mapStyle} />
    </Touchable>
  );
}, isEqual);

PhotoButton.propTypes = {
  photo: PropTypes.object.isRequired,
  mapStyle: mapStyleShape.isRequired,
  onPress: PropTypes.func.isRequired,
};

/** A new view's markers follow its drawing by a frame. Laying out both in one would stall it. */
function useAfterDrawing(drawn, markers) {
  const [shown, setShown] = useState({ drawn, markers });
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown({ drawn, markers })));
    return () => cancelAnimationFrame(frame);
  }, [drawn, markers]);
  return shown.drawn === drawn ? { drawn, markers } : shown;
}

/** Pins, photos and icons in the drawn view. They keep their size, so a zoom moves each alone. */
export function Markers(props) {
  const { camera, draftPin, mapStyle, onPinPress, onPhotoPress, onLegPress } = props;
  const { drawn, markers } = useAfterDrawing(props.drawn, props.markers);
  const zoom = useStore(camera, (state) => state.view.zoom);
  const isDrawn = (point) => {
    const { x, y } = toScreen(drawn, point);
    return x >= 0 && y >= 0 && x <= drawn.width && y <= drawn.height;
  };
  const at = (point) => {
    const { x, y } = toScreen({ ...drawn, zoom }, point);
    return [styles.marker, { transform: [{ translateX: x }, { translateY: y }] }];
  };
  const draft = draftPin && project(draftPin);

  return (
    <Following camera={camera} drawn={drawn} isScaled={false} style={styles.markers}>
      {markers.photos.map((photo) => (
        <View key={photo.id} style={at(photo)}>
          <PhotoButton photo={photo} mapStyle={mapStyle} onPress={onPhotoPress} />
        </View>
      ))}
      {markers.legIcons.filter(isDrawn).map((legIcon) => (
        <View key={legIcon.leg.id} style={at(legIcon)}>
          <LegButton legIcon={legIcon} mapStyle={mapStyle} onPress={onLegPress} />
        </View>
      ))}
      {markers.pins.filter(isDrawn).map((pin) => (
        <View key={pin.order} style={[at(pin), pin.isSelected && styles.onTop]}>
          <PinButton pin={pin} mapStyle={mapStyle} onPress={onPinPress} />
        </View>
      ))}
      {draft && (
        <View style={[at({ ...draft, x: nearestCopy(draft.x, drawn.x) }), styles.draft]}>
          <DraftPin mapStyle={mapStyle} />
        </View>
      )}
    </Following>
  );
}

Markers.propTypes = {
  camera: PropTypes.object.isRequired,
  drawn: viewShape.isRequired,
  markers: PropTypes.object.isRequired,
  draftPin: PropTypes.object,
  mapStyle: mapStyleShape.isRequired,
  onPinPress: PropTypes.func.isRequired,
  onPhotoPress: PropTypes.func.isRequired,
  onLegPress: PropTypes.func,
};

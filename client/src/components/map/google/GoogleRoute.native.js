import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import { useStore } from 'zustand';
import { project } from '#core/map';
import { TRANSPORT_MODES } from '../../../data/transportModes';
import { CASING_PX, styleLine } from '../../../drawing/map/markers';
import { surfaceProps } from '../../../drawing/map/shapes';
import { DraftPin } from '../DraftPin';
import { LegIcon } from '../LegIcon';
import { Pin } from '../Pin';
import { useMarkers } from '../useMarkers';
import { toCoordinate, toDashPattern } from './conversions';
import { GoogleTrails } from './GoogleTrails';
import { SteadyMarker } from './SteadyMarker';

/** A line and a marker for every leg and a marker for every stop, whatever the zoom. */
export function GoogleRoute(props) {
  const { camera, trace, mapStyle, draftPin } = props;
  const { onPinPress, onPhotoPress, onLegPress, onGroundPress } = props;
  const view = useStore(camera, (state) => state.view);
  const { pins, legIcons, photos } = useMarkers(view, props);
  const lines = useMemo(() => trace.legs.map(({ points }) => points.map(toCoordinate)), [trace]);
  const pinOfStop = new Map(pins.flatMap((pin) => pin.stops.map(({ id }) => [id, pin])));
  const iconOfLeg = new Map(legIcons.map((legIcon) => [legIcon.leg.id, legIcon]));
  const { route, routeCasing } = mapStyle.colors;

  function lineFor(leg, order, isCasing) {
    const { width, dash } = styleLine(leg.mode, view.zoom);
    return (
      <Polyline
        key={order}
        testID={isCasing ? undefined : `map-line-${leg.mode}`}
        coordinates={lines[order]}
        geodesic
        zIndex={isCasing ? 1 : 2}
        strokeColor={isCasing ? routeCasing : route}
        strokeWidth={isCasing ? width + CASING_PX : width}
        lineDashPattern={dash && !isCasing ? toDashPattern(dash, view, leg) : undefined}
      />
    );
  }

  return (
    <>
      {trace.legs.map((leg, order) => lineFor(leg, order, true))}
      {trace.legs.map((leg, order) => lineFor(leg, order, false))}
      <GoogleTrails {...{ trace, photos, mapStyle, onPhotoPress, onGroundPress }} />
      {trace.legs.map((leg, order) => {
        const legIcon = iconOfLeg.get(leg.id);
        return (
          <SteadyMarker
            key={order}
            testID={legIcon && `map-leg-${leg.mode}`}
            accessibilityLabel={legIcon?.label}
            point={leg.middle}
            isShown={Boolean(legIcon)}
            look={`${mapStyle.id} ${leg.mode}`}
            zIndex={1}
            // Android lets a hidden marker be tapped, which the user means as a tap on the map.
            onPress={legIcon ? () => onLegPress?.(leg) : onGroundPress}
            draw={() => <LegIcon icon={TRANSPORT_MODES[leg.mode].icon} mapStyle={mapStyle} />}
          />
        );
      })}
      {trace.stops.map((stop) => {
        const pin = pinOfStop.get(stop.id);
        const { number, others, isOvernight, isSelected, picture } = pin;
        const isShown = pin.order === stop.order;
        return (
          <SteadyMarker
            key={stop.order}
            testID={isShown ? `pin-${pin.order}` : undefined}
            accessibilityLabel={isShown ? pin.label : undefined}
            point={pin}
            isShown={isShown}
            look={[
              mapStyle.id,
              isShown,
              number,
              others,
              isOvernight,
              isSelected,
              picture?.item.id,
            ].join()}
            zIndex={isSelected ? 3 : 2}
            onPress={() => onPinPress(pin)}
            draw={(onLoad) => isShown && <Pin pin={pin} mapStyle={mapStyle} onLoad={onLoad} />}
          />
        );
      })}
      <SteadyMarker
        point={draftPin ? project(draftPin) : { x: 0, y: 0 }}
        isShown={Boolean(draftPin)}
        look={`${mapStyle.id}`}
        zIndex={4}
        standsOnPoint
        draw={() => <DraftPin mapStyle={mapStyle} />}
      />
    </>
  );
}

GoogleRoute.propTypes = { ...surfaceProps, onGroundPress: PropTypes.func.isRequired };

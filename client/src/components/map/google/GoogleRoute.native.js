import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import { useStore } from 'zustand';
import { project } from '#core/map';
import { TRANSPORT_MODES } from '../../../data/transportModes';
import { CASING_PX, markersAt, styleLine } from '../../../drawing/map/markers';
import { surfaceProps } from '../../../drawing/map/shapes';
import { DraftPin } from '../DraftPin';
import { LegIcon } from '../LegIcon';
import { Pin } from '../Pin';
import { toCoordinate, toDashPattern } from './conversions';
import { SteadyMarker } from './SteadyMarker';

const TIP = { x: 0.5, y: 1 };

/** A line and a marker for every leg and a marker for every stop, whatever the zoom. */
export function GoogleRoute(props) {
  const { camera, trace, mapStyle, selectedStopId, draftPin } = props;
  const { onPinPress, onLegPress, onGroundPress } = props;
  const view = useStore(camera, (state) => state.view);
  const { pins, legIcons } = useMemo(
    () => markersAt(view.zoom, trace, selectedStopId),
    [view.zoom, trace, selectedStopId],
  );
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
          >
            <LegIcon icon={TRANSPORT_MODES[leg.mode].icon} mapStyle={mapStyle} />
          </SteadyMarker>
        );
      })}
      {trace.stops.map((stop) => {
        const pin = pinOfStop.get(stop.id);
        const { number, others, isOvernight, isSelected } = pin;
        const isShown = pin.order === stop.order;
        return (
          <SteadyMarker
            key={stop.order}
            testID={isShown ? `pin-${pin.order}` : undefined}
            accessibilityLabel={isShown ? pin.label : undefined}
            point={pin}
            isShown={isShown}
            look={[mapStyle.id, number, others, isOvernight, isSelected].join()}
            zIndex={isSelected ? 3 : 2}
            onPress={() => onPinPress(pin)}
          >
            <Pin {...{ number, others, isOvernight, isSelected, mapStyle }} />
          </SteadyMarker>
        );
      })}
      <SteadyMarker
        point={draftPin ? project(draftPin) : { x: 0, y: 0 }}
        isShown={Boolean(draftPin)}
        look={`${mapStyle.id}`}
        zIndex={4}
        anchor={TIP}
      >
        <DraftPin mapStyle={mapStyle} />
      </SteadyMarker>
    </>
  );
}

GoogleRoute.propTypes = { ...surfaceProps, onGroundPress: PropTypes.func.isRequired };

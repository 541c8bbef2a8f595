import PropTypes from 'prop-types';

const { arrayOf, func, number, object, shape, string } = PropTypes;

export const viewShape = shape({
  x: number,
  y: number,
  zoom: number,
  width: number,
  height: number,
});
export const mapStyleShape = shape({ id: number, colors: object.isRequired });
export const traceShape = shape({ stops: arrayOf(object), legs: arrayOf(object) });
export const insetsShape = shape({ top: number, bottom: number });

/** The props that the own map and the Google map both take. */
export const surfaceProps = {
  camera: object.isRequired,
  route: shape({ id: string, items: object }).isRequired,
  trace: traceShape.isRequired,
  mapStyle: mapStyleShape.isRequired,
  insets: insetsShape.isRequired,
  selectedStopId: string,
  draftPin: shape({ lat: number, lon: number }),
  onPinPress: func.isRequired,
  onPhotoPress: func,
  onLegPress: func,
  onMapPress: func,
};

import { layOutTrip } from './layout.js';
import { defaultTitle, nameStops } from './names.js';

/**
 * The title that the route has, without building all of it.
 * @param {Trip} trip
 */
export const findTitle = (trip) =>
  trip.details.title ?? defaultTitle(nameStops(layOutTrip(trip).stops, trip));

import XmlBuilder from 'fast-xml-builder';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { drawLeg } from './line.js';

const DECIMALS = 6;
// XML has no way to write these, not even escaped.
const UNWRITABLE = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu;

const builder = new XmlBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true });

const toText = (text) => text.replace(UNWRITABLE, ' ');

/** GPX takes longitudes from -180 to just under 180, and no number with an exponent. */
function toPoint({ lat, lon }) {
  const east = lon.toFixed(DECIMALS);
  return { '@_lat': lat.toFixed(DECIMALS), '@_lon': Number(east) === 180 ? `-${east}` : east };
}

function toWaypoint(stop) {
  const { name, city, country, dayIndex, isDated, arriveAt } = stop;
  const about = uniq(compact([dayIndex && `Day ${dayIndex}`, city, country])).join(', ');
  return {
    ...toPoint(stop),
    ...(isDated && { time: new Date(arriveAt).toISOString() }),
    name: toText(name),
    ...(about && { desc: toText(about) }),
  };
}

/**
 * A route as the text of a GPX 1.1 file: a waypoint for each stop, and one track with a segment for
 * each leg.
 * @param {Route} route
 */
export function writeGpx({ title, stops, legs }) {
  const name = toText(title);
  const trkseg = legs.map((leg, order) => ({
    trkpt: drawLeg(leg, stops[order], stops[order + 1]).map(toPoint),
  }));
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Trip Route',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name },
      wpt: stops.map(toWaypoint),
      ...(legs.length > 0 && { trk: { name, trkseg } }),
    },
  });
}

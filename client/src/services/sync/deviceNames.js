import memoize from 'lodash/memoize';
import { withPlaces } from '#core/route';
import { logError } from '../../utils/errors';
import { loadDevicePlaces } from '../places';

/**
 * Names the stops that the server has not named yet, from the table on the device. The table is read
 * only if there is such a stop; `onLoad` then says that it is worth asking again.
 */
export function createNamer(onLoad) {
  const named = new WeakMap();
  let describe = null;
  let loading = null;

  async function load() {
    const places = await loadDevicePlaces();
    describe = memoize(places.describe, ({ lat, lon }) => `${lat},${lon}`);
    onLoad();
  }

  function withNames(trip) {
    if (named.has(trip)) return named.get(trip);
    let lacksName = false;
    const result = withPlaces(trip, (stop) => {
      lacksName = true;
      return describe?.(stop);
    });
    if (lacksName && !describe) {
      // Until the table can be read, stops go by their numbers.
      loading ??= load().catch((error) => {
        logError('Loading places', error);
        loading = null;
      });
      return trip;
    }
    named.set(trip, lacksName ? result : trip);
    return named.get(trip);
  }

  return { withNames, settled: () => loading };
}

import { orLog } from '../../../utils/errors';
import { releaseLayer } from './parts/ink';
import { createPrint } from './parts/prints';

/**
 * Holds the prints of the stop on screen and of the next, and no others, so that memory does not
 * grow with the trip. `readPhoto(id)` gives a JPEG's bytes, or null for a photo that is gone.
 */
export function createPhotoShelf({ scenes }, { readPhoto, box, scale }) {
  const shelf = new Map();

  async function loadPrint(id, turn) {
    const bytes = await readPhoto(id);
    if (!bytes) return null;
    const image = await createImageBitmap(new Blob([bytes], { type: 'image/jpeg' }));
    const print = createPrint(image, turn, box, scale);
    image.close();
    return print;
  }

  function keepOnly(ids) {
    for (const [id, loading] of shelf) {
      if (ids.includes(id)) continue;
      shelf.delete(id);
      loading.then((print) => print && releaseLayer(print)).catch(orLog('Releasing a photo'));
    }
  }

  function request(id, turn) {
    if (!shelf.has(id)) {
      shelf.set(id, loadPrint(id, turn));
      // A failure is handled later, by the frame that needs this print.
      shelf.get(id).catch(orLog('Preloading a photo'));
    }
    return shelf.get(id);
  }

  return {
    /** The prints that lie on the pile in a scene, the newest last. */
    pileIn(index) {
      const { itemIds = [], turn } = scenes[index];
      const nextIds = scenes.find((scene, at) => at > index && scene.turn === 0)?.itemIds ?? [];
      keepOnly([...itemIds, ...nextIds]);
      const pile = itemIds.map(request).slice(0, turn + 1);
      nextIds.forEach(request);
      return Promise.all(pile);
    },
    clear: () => keepOnly([]),
  };
}

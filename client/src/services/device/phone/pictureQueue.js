import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { ExpectedError } from '../../../utils/errors';

// iOS may decode a photo at full size, which at 48 megapixels takes 200 MB, twice over.
const oneAtATime = pLimit(1);
// A picture that takes longer is coming from the cloud, and the next one can go meanwhile.
const TURN_MS = 4000;
const PATIENCE_MS = 120_000;

/** Runs `draw` when its turn comes, and gives up on it if the picture never arrives. */
export const drawInTurn = (draw) =>
  new Promise((resolve, reject) =>
    oneAtATime(() => {
      const message = new ExpectedError('The photo did not arrive from the cloud.');
      const drawing = pTimeout(draw(), { milliseconds: PATIENCE_MS, message });
      return pTimeout(drawing.then(resolve, reject), { milliseconds: TURN_MS, message: false });
    }),
  );

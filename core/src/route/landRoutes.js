import intersection from 'lodash/intersection.js';
import { LANDMASS_JOINER, OPEN_SEA } from './rules.js';

/** Whether a way over land leads from one landmass to another. */
export const areJoinedByLand = (from, to) =>
  from !== OPEN_SEA &&
  (from === to || intersection(from.split(LANDMASS_JOINER), to.split(LANDMASS_JOINER)).length > 0);

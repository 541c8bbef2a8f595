import { api } from './request';
import { tripPath } from './trips';

export const lookUpPaths = (tripId, signal) =>
  api(`${tripPath(tripId)}/paths`, { method: 'POST', signal });

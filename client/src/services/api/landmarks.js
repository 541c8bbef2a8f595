import { api } from './request';
import { tripPath } from './trips';

export const fetchRecognition = (tripId, options) => api(`${tripPath(tripId)}/landmarks`, options);

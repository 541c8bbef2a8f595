import { api, apiBytes, withQuery } from './request';

export const findPlaces = (q, signal) => api(withQuery('/places', { q }), { signal });
export const fetchTracks = () => api('/music');
export const fetchSound = ({ audioUrl }) => apiBytes(audioUrl.replace(/^\/api/, ''));

import { API_URL } from '../../config';
import { api } from './request';

const DELETION_MS = 120_000;

export const PROVIDER_RETURN_URL = `${API_URL}/api/auth/provider/return`;

export const signUp = (body) => api('/auth/sign-up', { method: 'POST', body });
export const signIn = (body) => api('/auth/sign-in', { method: 'POST', body });
export const signOutEverywhere = () =>
  api('/auth/sign-out', { method: 'POST', body: { everywhere: true } });
export const reportDepartures = (departures) =>
  api('/auth/departures', { method: 'POST', body: { departures }, asVisitor: true });
export const resetPassword = (body) =>
  api('/auth/reset-password', { method: 'POST', body, asVisitor: true });
export const fetchProvider = (options) => api('/auth/provider', options);
export const signInWithCode = (body) => api('/auth/provider', { method: 'POST', body });

export const fetchAccount = () => api('/me');
export const fetchStorage = (options) => api('/me/storage', options);
export const saveProfile = (body) => api('/me', { method: 'PATCH', body });
export const changePassword = (body) => api('/me/password', { method: 'PUT', body });
export const deleteAccount = () => api('/me', { method: 'DELETE', timeoutMs: DELETION_MS });

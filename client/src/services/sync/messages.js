import { DiskFull } from '../device/diskFull';

export function refusalMessage([first, ...others]) {
  const lead = first.wasKept ? '' : 'A change was not saved. ';
  return `${lead}${first.message}${others.length > 0 ? ` (And ${others.length} more.)` : ''}`;
}

export function saveFailureMessage(error) {
  const cause = error instanceof DiskFull ? 'has no storage left' : 'could not save your change';
  return `This device ${cause}. Keep the app open and online until the change is sent.`;
}

export const goneMessage = (title, hadUnsent) =>
  `“${title}” is no longer available${hadUnsent ? ', so your last changes were not saved' : ''}.`;

export const stuckMessage = (error) =>
  `Your changes are kept on this device, but could not be sent yet. ${error.message}`;

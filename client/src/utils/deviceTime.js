import { parseISO } from 'date-fns/parseISO';

/** The instant at which this device's clock reads `wallClock`, to show a photo's local time. */
export const toDeviceTime = (wallClock) =>
  parseISO(new Date(wallClock).toISOString().slice(0, -1)).getTime();

import { parseISO } from 'date-fns/parseISO';

/** When this device's clock shows a wall clock, so that a grid shows the day and time of the trip. */
export const toDeviceTime = (wallClock) =>
  parseISO(new Date(wallClock).toISOString().slice(0, -1)).getTime();

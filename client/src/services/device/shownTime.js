import { readCapture } from '#core/route';
import { toDeviceTime } from '../../utils/deviceTime';

/** For the grid alone: the camera's clock read as this device's, so that it shows the day there. */
export function findShownTime(reading) {
  const { wallClock, utc } = readCapture(reading);
  return wallClock === null ? utc : toDeviceTime(wallClock);
}

export {
  millisecondsInDay as DAY_MS,
  millisecondsInHour as HOUR_MS,
  millisecondsInMinute as MINUTE_MS,
} from 'date-fns/constants';

/** Cameras whose clock was never set count from 1904, 1970 or 1980. */
export const EARLIEST_CAPTURE = Date.UTC(1990, 0, 1);

/** No clock is asked about a time after this. It is wrong whatever the day is. */
export const LATEST_CAPTURE = Date.UTC(2199, 0, 1);

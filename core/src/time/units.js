export {
  millisecondsInDay as DAY_MS,
  millisecondsInHour as HOUR_MS,
  millisecondsInMinute as MINUTE_MS,
} from 'date-fns/constants';

/** Cameras whose clock was never set count from 1904, 1970 or 1980. */
export const EARLIEST_CAPTURE = Date.UTC(1990, 0, 1);

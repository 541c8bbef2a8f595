import { format } from 'date-fns/format';
import { findBuiltTrip } from '#core/finder';
import { useTripSummaries } from '../../stores/trips';

/** The summary of the user's trip that a candidate has already become, if any. */
export const useBuiltTrip = (candidate) =>
  findBuiltTrip(candidate, useTripSummaries(), format(new Date(), 'yyyy-MM-dd'));

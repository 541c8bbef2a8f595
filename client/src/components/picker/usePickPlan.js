import sumBy from 'lodash/sumBy';
import throttle from 'lodash/throttle';
import { useEffect, useMemo, useState } from 'react';
import { Refusal } from '#core/route';
import { forecastTrip, surveyPick } from '../../services/finder/survey';
import { useTargetTrip } from '../../stores/picks';
import { useSession } from '../../stores/session';
import { logError } from '../../utils/errors';
import { useInTurns } from '../common/useInTurns';

const PROGRESS_EVERY_MS = 100;

function useSurvey(assets) {
  const [state, setState] = useState({ survey: null, isReading: true });
  const [done, setDone] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = throttle(setDone, PROGRESS_EVERY_MS);
    const settle = (survey) => signal.aborted || setState({ survey, isReading: false });
    // Building meets the same failure, and offers to try again.
    surveyPick(assets, { onProgress, signal }).then(settle, (error) => {
      if (!signal.aborted) logError('Surveying a pick', error);
      settle(null);
    });
    return () => {
      controller.abort();
      onProgress.cancel();
    };
  }, [assets]);

  return { ...state, done };
}

/** The assets of each trip to build. Unreadable ones go along, so that Building names them. */
function listParts({ all, trips, rest, unreadable }, take, keepsRest) {
  if (take === 'all') return [all];
  const taken = trips
    .filter(({ id }) => take === 'each' || take === id)
    .map(({ assets }) => assets);
  const parts = take === 'each' && keepsRest && rest.length > 0 ? [...taken, rest] : taken;
  return [...parts.slice(0, -1), [...parts.at(-1), ...unreadable]];
}

function* forecastParts({ parts, userId, trip }) {
  const forecasts = [];
  try {
    for (const assets of parts) forecasts.push(yield* forecastTrip(assets, userId, trip));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: error.message };
  }
  return {
    added: forecasts.flatMap(({ added }) => added),
    repeatCount: sumBy(forecasts, 'repeatCount'),
    waitingCount: sumBy(forecasts, 'waitingCount'),
    route: forecasts.length === 1 ? forecasts[0].route : null,
  };
}

/**
 * What Confirm would do with a pick. `take` is 'all' (as one trip), 'each' (as its own) or the id of
 * the one trip to take. `isOneTrip` says that the user has already put these photos together.
 * The plan `isPending` until it tells of the parts that are now chosen.
 */
export function usePickPlan(assets, { tripId, isOneTrip }) {
  const { survey, isReading, done } = useSurvey(assets);
  const trip = useTargetTrip(tripId);
  const userId = useSession((session) => session.user?.id);
  const [chosen, setTake] = useState(null);
  const [keepsRest, setKeepsRest] = useState(true);
  const take = chosen ?? (survey?.areFarApart && !tripId && !isOneTrip ? 'each' : 'all');

  const parts = useMemo(
    () => survey && listParts(survey, take, keepsRest),
    [survey, take, keepsRest],
  );
  const input = useMemo(() => parts && { parts, userId, trip }, [parts, userId, trip]);
  const forecast = useInTurns(forecastParts, input);
  const isPending = isReading || Boolean(parts && parts !== forecast?.input.parts);
  const outlook = forecast
    ? { survey, parts: forecast.input.parts, ...forecast.result }
    : { parts: [assets], added: assets, isReading: isPending };

  return { ...outlook, isPending, done, take, setTake, keepsRest, setKeepsRest };
}

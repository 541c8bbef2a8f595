import { formatDuration } from 'date-fns/formatDuration';
import upperFirst from 'lodash/upperFirst';
import { TRANSPORT_MODES } from '../../data/transportModes';
import { formatCount, formatDate } from '../../utils/format';
import { DAY, HOUR, YEAR } from '../editor/clockShifts';

const LEGS_LISTED = 3;

function describeClock({ camera, minutes, evidence }) {
  const size = Math.abs(minutes);
  const error = formatDuration({
    years: Math.floor(size / YEAR),
    days: Math.floor((size % YEAR) / DAY),
    hours: Math.floor((size % DAY) / HOUR),
    minutes: size % HOUR,
  });
  return {
    icon: 'time',
    title: `${camera} seems ${error} ${minutes > 0 ? 'slow' : 'fast'}`,
    lines: [evidence],
  };
}

const describeLeg = ({ from, to }) =>
  from.name === to.name ? `The way through ${to.name}` : `${from.name} to ${to.name}`;

function describeMode({ mode, legs }) {
  const { icon, label } = TRANSPORT_MODES[mode];
  const how = mode === 'walking' ? 'on foot' : `by ${label.toLowerCase()}`;
  if (legs.length === 1) {
    const title = `${describeLeg(legs[0])} seems to have been ${how}`;
    return { icon, title, lines: [legs[0].evidence] };
  }
  const lines = legs.slice(0, LEGS_LISTED).map((leg) => `${describeLeg(leg)}: ${leg.evidence}`);
  if (legs.length > LEGS_LISTED) lines.push(`and ${legs.length - LEGS_LISTED} more`);
  return { icon, title: `${legs.length} stretches seem to have been ${how}`, lines };
}

const DESCRIBERS = {
  clock: describeClock,
  mode: describeMode,
  merge: ({ place, stops, evidence }) => ({
    icon: 'git-merge',
    title: `${stops.length} stops in a row seem to be one: ${place}`,
    lines: [`${formatDate(stops[0].date)}, ${evidence}`],
  }),
  tray: ({ itemIds, stop, evidence }) => ({
    icon: 'images',
    title: `${formatCount(itemIds.length, 'photo seems', 'photos seem')} to be from ${stop.name}`,
    lines: [evidence],
  }),
  split: ({ stop, evidence }) => ({
    icon: 'cut',
    title: 'This seems to be two trips',
    lines: [`${evidence}. The second begins on ${formatDate(stop.date)}, with ${stop.name}`],
  }),
};

/** A suggestion's `{ icon, title, lines }`, in a traveller's words. */
export function describeSuggestion(suggestion) {
  const { lines, ...rest } = DESCRIBERS[suggestion.kind](suggestion);
  return { ...rest, lines: lines.map((line) => `${upperFirst(line)}.`) };
}

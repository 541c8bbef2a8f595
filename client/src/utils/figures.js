import { formatNumber } from './format';

const FIGURES = [
  { field: 'distanceKm', one: 'km', many: 'km' },
  { field: 'stopCount', one: 'stop', many: 'stops' },
  { field: 'countryCount', one: 'country', many: 'countries' },
  { field: 'dayCount', one: 'day', many: 'days' },
];

const makeFigure = (amount, { one, many }) => ({
  id: many,
  amount,
  value: formatNumber(amount),
  unit: amount === 1 ? one : many,
});

/** A route's four figures, such as `{ id: 'stops', amount: 1, value: '1', unit: 'stop' }`. */
export const listFigures = (route) =>
  FIGURES.map((figure) => makeFigure(route[figure.field], figure));

/** The same for a poster or a video. A walk inside one stop has no km, so its photos are counted. */
export function listStudioFigures(route) {
  const [km, ...others] = listFigures(route);
  if (km.value !== '0') return [km, ...others];
  const photos = route.stops
    .flatMap(({ shotIds }) => shotIds)
    .filter((id) => route.items[id].kind === 'photo');
  return [makeFigure(photos.length, { one: 'photo', many: 'photos' }), ...others];
}

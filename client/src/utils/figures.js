import { formatNumber } from './format';

const FIGURES = [
  { field: 'distanceKm', one: 'km', many: 'km' },
  { field: 'stopCount', one: 'stop', many: 'stops' },
  { field: 'countryCount', one: 'country', many: 'countries' },
  { field: 'dayCount', one: 'day', many: 'days' },
];

/** A route's four figures, such as `{ id: 'stops', amount: 1, value: '1', unit: 'stop' }`. */
export const listFigures = (route) =>
  FIGURES.map(({ field, one, many }) => ({
    id: many,
    amount: route[field],
    value: formatNumber(route[field]),
    unit: route[field] === 1 ? one : many,
  }));

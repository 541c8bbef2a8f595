import { iso1A2Code } from '@rapideditor/country-coder';
import groupBy from 'lodash/groupBy.js';
import { findCentroid, distanceKm } from '../../src/geo/index.js';
import { LANDMARKS } from '../../src/places/landmarks/index.js';

const namesOf = (landmarks) => landmarks.map(({ name }) => name);

describe('the landmark table', () => {
  it('gives every landmark an id of its own', () => {
    expect(LANDMARKS.length).toBeGreaterThan(450);
    expect(new Set(LANDMARKS.map(({ id }) => id)).size).toBe(LANDMARKS.length);
  });

  it('puts every landmark inside the borders of its country', () => {
    const abroad = LANDMARKS.filter(
      ({ lat, lon, countryCode }) => iso1A2Code([lon, lat], { level: 'territory' }) !== countryCode,
    );
    expect(namesOf(abroad)).toEqual([]);
  });

  it('keeps the landmarks of one city together, each with a reach that a walker covers', () => {
    const inTown = LANDMARKS.filter(({ city }) => city !== null);
    const cities = groupBy(inTown, ({ city, countryCode }) => `${city}, ${countryCode}`);
    const strays = Object.values(cities).flatMap((sights) =>
      sights.filter((sight) => distanceKm(sight, findCentroid(sights)) > 30 || sight.radiusKm > 5),
    );
    expect(namesOf(strays)).toEqual([]);
  });
});

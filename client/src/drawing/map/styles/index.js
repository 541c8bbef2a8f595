import blueprint from './blueprint.json';
import classic from './classic.json';
import ink from './ink.json';
import midnight from './midnight.json';
import neon from './neon.json';
import orbit from './orbit.json';
import parchment from './parchment.json';
import pastel from './pastel.json';
import sunset from './sunset.json';
import terrain from './terrain.json';

/** The first is the app's own look. */
export const MAP_STYLES = [
  classic,
  midnight,
  parchment,
  terrain,
  ink,
  neon,
  pastel,
  blueprint,
  sunset,
  orbit,
];

export const mapStyleById = (id) => MAP_STYLES.find((style) => style.id === id) ?? classic;

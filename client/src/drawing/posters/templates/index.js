import { filmStrip, instants, journal, magazine, photoCollage } from './albums';
import { bauhaus, blueprint, numbers, seventies, swiss } from './graphic';
import { illustrated, pastel } from './painted';
import { passport, postage, receipt } from './papers';
import { postcard } from './postcard';
import { blackAndWhite, classic, midnight, oldAtlas, porthole } from './prints';
import { hologramTable, livingRoom, record } from './scenes';
import { boardingPass, departures, metro } from './transit';

// A template's id is its place here, which saved posters refer to: add new ones at the end.
const TEMPLATES = [
  ...[classic, livingRoom, hologramTable, pastel, midnight, magazine, boardingPass, oldAtlas],
  ...[instants, swiss, porthole, postcard, departures, seventies, filmStrip, blueprint],
  ...[passport, bauhaus, metro, journal, postage, record, numbers, receipt],
].map((template, at) => ({ ...template, id: `template-${at + 1}` }));

/** The gallery: `{ id, name, parts, photoCount? }`, each drawn on a sheet of 600 × 800. */
export const DESIGNS = [
  TEMPLATES[0],
  { ...illustrated, id: 'illustrated' },
  { ...blackAndWhite, id: 'bw-print' },
  { ...photoCollage, id: 'collage' },
  ...TEMPLATES.slice(1),
];

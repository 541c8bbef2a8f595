import { gpsFact } from './coordinates.js';
import { cameraFact, readMarks, mergeFacts, timeFact, utcTextFact } from './facts.js';

const NAMES =
  'DateTimeOriginal|DateTimeDigitized|DateCreated|CreateDate|GPS\\w+|Gps\\w+|AbsoluteAltitude|Make|Model|UserComment|Rating';
// A property is an attribute, or an element whose text may be inside a list.
const PROPERTY = `(${NAMES})(?:\\s*=\\s*["']([^"']*)|>(?:\\s*<rdf:[^<>]*>)*([^<]*))`;
// These describe other files that went into this one, and places that it shows.
const ABOUT_OTHERS = '(Pantry|LocationShown)>[^]*?(?:</\\w+:\\1>|$)';
const PART = new RegExp(`:(?:${ABOUT_OTHERS}|${PROPERTY})`, 'g');

/**
 * The simple properties in an XMP packet, by name. No XML parser is used: Hermes has none and
 * cannot load xmldom, and cameras write packets that are not well formed.
 */
export function parseXmpTags(packet) {
  const tags = {};
  for (const [, , name, attribute, text] of packet.matchAll(PART)) {
    if (name) tags[name] ??= (attribute ?? text).trim() || undefined;
  }
  return tags;
}

export const xmpOriginalTime = (tags) =>
  timeFact(tags.DateTimeOriginal) ?? timeFact(tags.DateCreated);

export const xmpDigitizedTime = (tags) =>
  timeFact(tags.DateTimeDigitized) ?? timeFact(tags.CreateDate);

// DJI's drones have tags of their own, one of them misspelt.
const droneFix = (tags) =>
  gpsFact({
    GPSLatitude: tags.GpsLatitude,
    GPSLongitude: tags.GpsLongitude ?? tags.GpsLongtitude,
    GPSAltitude: tags.AbsoluteAltitude,
  });

/** The facts in XMP properties, except the capture time. */
export const xmpFacts = (tags) =>
  mergeFacts(
    gpsFact(tags) ?? droneFix(tags),
    utcTextFact(tags.GPSTimeStamp ?? tags.GPSDateTime),
    cameraFact(tags.Make, tags.Model),
    readMarks(tags),
  );

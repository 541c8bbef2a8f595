import { gpsFact } from './coordinates.js';
import { cameraFact, mergeFacts, timeFact, utcTextFact } from './facts.js';
import { looksLikeScreenshot } from './fileNames.js';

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

/** All that flat XMP properties say, but for the capture time. */
export const xmpFacts = (tags) =>
  mergeFacts(
    gpsFact(tags) ?? droneFix(tags),
    utcTextFact(tags.GPSTimeStamp ?? tags.GPSDateTime),
    cameraFact(tags.Make, tags.Model),
    looksLikeScreenshot(tags.UserComment) && { isScreenshot: true },
  );

// The main shapes of data, for readers: nothing checks them. Instants are ms since 1970 UTC, and
// dates are local, as 'YYYY-MM-DD'.

/**
 * A trip as it is stored: its items, the user's decisions and looked-up answers, each in a table of
 * its own. `createTrip` lists the tables. Stops, legs and figures are never stored.
 * @typedef {object} Trip
 * @property {number} format The version of this shape.
 * @property {string} id
 * @property {string} ownerId
 * @property {'draft' | 'live' | 'published'} status
 * @property {'private' | 'followers' | 'public'} visibility
 * @property {Object<string, Item>} items By id.
 * @property {Object<string, object>} keptStops By stop id. A kept stop is one that the user has
 *   edited: its items stay in it when photos are added or removed.
 */

/**
 * One photo or video of a trip, as its file describes it.
 * @typedef {object} Item
 * @property {string} id
 * @property {'photo' | 'video'} kind
 * @property {string} addedBy The member who added it.
 * @property {string} deviceId The device that has the original.
 * @property {string} localAssetId Its id in that device's photo library.
 * @property {?string} [fileName] This and the next four are absent from the first release's items.
 * @property {?string} [folder] Where the file lay, if it was picked with its folder.
 * @property {?number} [width] In pixels.
 * @property {?number} [height]
 * @property {?string} [namedDay] The date in a chat picture's name, if it has no time.
 * @property {?string} camera
 * @property {boolean} isFavorite
 * @property {?number} wallClock What the camera's clock showed, in ms as if it were UTC.
 * @property {?number} offsetMinutes How far that clock was ahead of UTC.
 * @property {?number} utc The instant, if the file states one.
 * @property {number} [doubtedAt] When it was added, if a time of its own then lay in the future.
 * @property {?number} lat
 * @property {?number} lon
 * @property {?number} altitudeM
 * @property {?string} timeZone The time zone at its position.
 */

/**
 * All that screens show of a trip. `buildRoute` works it out. It also repeats the trip's `id`,
 * `ownerId`, `status` and `visibility`.
 * @typedef {object} Route
 * @property {string} title
 * @property {boolean} hasOwnTitle Whether the user gave it.
 * @property {?string} coverItemId
 * @property {?string} startDate
 * @property {?string} endDate Null while the trip is live.
 * @property {number} distanceKm
 * @property {number} stopCount
 * @property {number} countryCount
 * @property {number} dayCount
 * @property {Stop[]} stops In travel order. Where members split up, one's stops follow the other's,
 *   so times can go back.
 * @property {Leg[]} legs `legs[n]` leads from `stops[n]` to `stops[n + 1]`.
 * @property {Object<string, object>} items By id, each with its `takenAt`, `stopId` and `placement`
 *   ('gps', 'landmark', 'timeNearest', 'manual' or 'unplaced'). The best file of a stack lists all
 *   its files in `stackIds`, itself first, and the others name it in `sameShotAs`.
 * @property {string[]} trayItemIds The items that are in no stop.
 */

/**
 * What the gazetteer says of a stop.
 * @typedef {object} Place
 * @property {string} name The finest name, for where the sight or city alone would not tell stops apart.
 * @property {?string} sight The sight that the photos lie at.
 * @property {string[]} sights Other sights that they take in, in order of visit.
 * @property {boolean} isAirport
 * @property {boolean} isPublic Whether it is at an airport, a world-famous sight or one out of town.
 * @property {?StandIn} standIn
 * @property {?string} area What it goes by from afar: its city, or a better-known park or sight.
 * @property {boolean} isAreaKnown Whether that is a larger town or a country's highlight.
 * @property {string[]} regions The parks, islands and holiday regions around it, smallest first.
 * @property {?string} state Only where travellers speak of states or provinces.
 * @property {?string} city
 * @property {?string} cityId
 * @property {?string} country
 * @property {?string} countryCode
 * @property {?string} landmass Tells which other stops can be reached over land.
 * @property {number} [positionCount] How many photos' positions the answer rests on.
 */

/**
 * What non-members get in place of a stop that may be a home: its town, airport or public sight at
 * the middle of that, or in the wild a position to 0.1°.
 * @typedef {object} StandIn
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {string} [city] With `cityId`, for a town.
 */

/**
 * One stay in one place.
 * @typedef {object} Stop
 * @property {string} id Can change as photos are added or removed.
 * @property {string[]} ref A few of its item ids, by which an edit refers to it.
 * @property {number} order Its index in the route's stops.
 * @property {string} name The user's, or one from its `Place`, whose other fields it has too.
 * @property {boolean} hasOwnName Whether the user named it.
 * @property {number} lat
 * @property {number} lon
 * @property {string} timeZone
 * @property {boolean} isDated Whether `arriveAt` and `departAt` are known.
 * @property {?number} arriveAt
 * @property {?number} departAt
 * @property {?string} date
 * @property {number} dayIndex 1 on the trip's first day.
 * @property {number} lastDayIndex Later than `dayIndex` if the stay goes past midnight.
 * @property {boolean} isInFlight Whether its photos were taken from a plane.
 * @property {string[]} itemIds In the order in which they are shown.
 * @property {boolean} hasOwnOrder Whether the user set that order.
 * @property {string[]} shotIds The same, with only the best file of each stack.
 * @property {number} videoCount How many of those are videos.
 * @property {string[]} bestIds Up to five of the shots, the best first.
 */

/**
 * The way from one stop to the next.
 * @typedef {object} Leg
 * @property {string} id
 * @property {string} fromStopId
 * @property {string} toStopId
 * @property {string} mode One of `MODES`: the user's choice, or else the default.
 * @property {boolean} isModeChosen Whether the user chose it.
 * @property {number} distanceKm Along the great circle.
 * @property {?string} path An encoded polyline for its mode, or null for the great circle.
 * @property {boolean} crossesSea Whether no land route joins its stops.
 * @property {boolean} isOvernight Whether it is only one night spent in one place.
 */

/**
 * One change to a trip, which the device and the server both make with `applyEdit`. Each type has
 * further fields, as in `{ id, type: 'renameStop', stop: stop.ref, name: 'Lyon' }`.
 * @typedef {object} Edit
 * @property {string} id The server applies each id only once.
 * @property {string} type One of those in `editSchema`.
 * @property {boolean} [undoable] Whether Undo can take it back.
 */

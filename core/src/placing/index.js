// Help with placing photos by hand.
export { findShiftToStop, listClockStays } from './clockFix.js';
export { findLikelyStops } from './likelyStops.js';
export { groupTray } from './trayGroups.js';

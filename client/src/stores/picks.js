// The one way from picked assets to a trip: nothing is kept or sent that has not passed here.
let confirmed = null;

export function confirmPick({ assets, tripId, favoriteIds }) {
  confirmed = { assets, tripId, favoriteIds };
}

/** Hands over the confirmed pick, once. */
export function takeConfirmedPick() {
  const pick = confirmed;
  confirmed = null;
  return pick;
}

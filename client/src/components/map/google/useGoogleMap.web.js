/** The web always has the own map. */
export const useGoogleMap = () => null;

// A playback is `{ positionSec, since }`: where the preview stood, and the instant from which it
// has played on, or null while it is paused. The WebView and the music both follow it.

export const findPositionSec = ({ positionSec, since }) =>
  positionSec + (since === null ? 0 : (Date.now() - since) / 1000);

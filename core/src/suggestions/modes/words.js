export const speedWords = (kmh) =>
  `${kmh < 20 ? Math.round(kmh) || 1 : Math.round(kmh / 5) * 5} km/h`;

export function durationWords(hours) {
  if (hours < 1.5) return `${Math.max(5, Math.round(hours * 12) * 5)} minutes`;
  if (hours >= 48) return `${Math.round(hours / 24)} days`;
  return `${Math.round(hours * 2) / 2} hours`.replace('.5', '½');
}

export const progressWords = ({ gapKm, hours }) =>
  `${Math.round(gapKm)} km in ${durationWords(hours)}`;

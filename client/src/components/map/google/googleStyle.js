const rule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [color ? { color } : { visibility: 'off' }],
});

/** One of the app's styles as the rules that Google's map takes. Later rules win. */
export function toGoogleStyle({ colors }) {
  return [
    rule('all', 'geometry', colors.land),
    rule('all', 'labels.text.fill', colors.minorLabel),
    rule('all', 'labels.text.stroke', colors.halo),
    rule('all', 'labels.icon', null),
    rule('landscape.man_made', 'geometry', colors.urban),
    rule('poi.park', 'geometry', colors.highland ?? colors.land),
    rule('poi.business', 'all', null),
    rule('road', 'geometry', colors.road),
    rule('road.highway', 'geometry', colors.highway),
    rule('transit.line', 'geometry', colors.rail),
    rule('administrative', 'geometry.stroke', colors.region),
    rule('administrative.country', 'geometry.stroke', colors.border),
    rule('administrative.locality', 'labels.text.fill', colors.label),
    rule('water', 'geometry', colors.water),
    rule('water', 'labels.text.fill', colors.waterLabel),
  ];
}

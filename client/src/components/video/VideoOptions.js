import capitalize from 'lodash/capitalize';
import range from 'lodash/range';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { MAX_PHOTOS_PER_STOP, PACES, VIDEO_FORMATS } from '#core/video';
import { MAP_STYLES } from '../../drawing/map/styles';
import { mapSwatchStyles, videoOptionsStyles as styles } from '../../styles/video';
import { text } from '../../theme';
import { Chip } from '../common/Chip';
import { useChosenInSight } from '../studio/useChosenInSight';

/** A corner of coast with the route on it, in a map style's colours. */
const drawSwatch = ({ water, land = water, route }) => (
  <View style={[mapSwatchStyles.sea, { backgroundColor: water }]} testID="map-swatch">
    <View style={[mapSwatchStyles.land, { backgroundColor: land }]}>
      <View style={[mapSwatchStyles.route, { backgroundColor: route }]} />
    </View>
  </View>
);

const toChoices = (values, toLabel = String) => values.map((value) => [value, toLabel(value)]);

const optionsWith = (tracks) => [
  { key: 'aspect', title: 'Format', choices: toChoices(Object.keys(VIDEO_FORMATS)) },
  {
    key: 'mapStyle',
    title: 'Map style',
    choices: MAP_STYLES.map(({ id, name, colors }) => [id, name, drawSwatch(colors)]),
  },
  { key: 'pace', title: 'Pace', choices: toChoices(Object.keys(PACES), capitalize) },
  { key: 'trackId', title: 'Music', choices: tracks.map(({ id, title }) => [id, title]) },
  {
    key: 'photosPerStop',
    title: 'Photos per stop',
    choices: toChoices(range(1, MAX_PHOTOS_PER_STOP + 1)),
  },
];

function OptionRow({ option: { key, title, choices }, chosen, onChange }) {
  const [places, setPlaces] = useState({});
  const strip = useChosenInSight(places[chosen]);
  return (
    <View role="radiogroup" aria-label={title} style={styles.row}>
      <Text style={[text.label, styles.title]}>{title}</Text>
      <ScrollView
        {...strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.choices}
      >
        {choices.map(([value, label, swatch]) => (
          <Chip
            key={value}
            {...{ label, swatch }}
            selected={value === chosen}
            onLayout={({ nativeEvent: { layout } }) =>
              setPlaces((known) => ({ ...known, [value]: layout }))
            }
            onPress={() => onChange({ [key]: value })}
            testID={`video-${key}-${value}`}
          />
        ))}
      </ScrollView>
    </View>
  );
}

OptionRow.propTypes = {
  option: PropTypes.object.isRequired,
  chosen: PropTypes.oneOfType([PropTypes.string, PropTypes.number]).isRequired,
  onChange: PropTypes.func.isRequired,
};

export function VideoOptions({ chosen, tracks, onChange }) {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.rows}>
      {optionsWith(tracks).map((option) => (
        <OptionRow key={option.key} {...{ option, onChange }} chosen={chosen[option.key]} />
      ))}
    </ScrollView>
  );
}

VideoOptions.propTypes = {
  chosen: PropTypes.object.isRequired,
  tracks: PropTypes.array.isRequired,
  onChange: PropTypes.func.isRequired,
};

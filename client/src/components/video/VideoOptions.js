import capitalize from 'lodash/capitalize';
import range from 'lodash/range';
import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import { MAX_PHOTOS_PER_STOP, PACES, VIDEO_FORMATS } from '#core/video';
import { MAP_STYLES } from '../../drawing/map/styles';
import { videoOptionsStyles as styles } from '../../styles/video';
import { text } from '../../theme';
import { Chip } from '../common/Chip';

const toChoices = (values, toLabel = String) => values.map((value) => [value, toLabel(value)]);

const optionsWith = (tracks) => [
  { key: 'aspect', title: 'Format', choices: toChoices(Object.keys(VIDEO_FORMATS)) },
  { key: 'mapStyle', title: 'Map style', choices: MAP_STYLES.map(({ id, name }) => [id, name]) },
  { key: 'pace', title: 'Pace', choices: toChoices(Object.keys(PACES), capitalize) },
  { key: 'trackId', title: 'Music', choices: tracks.map(({ id, title }) => [id, title]) },
  {
    key: 'photosPerStop',
    title: 'Photos per stop',
    choices: toChoices(range(1, MAX_PHOTOS_PER_STOP + 1)),
  },
];

export function VideoOptions({ chosen, tracks, onChange }) {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.rows}>
      {optionsWith(tracks).map(({ key, title, choices }) => (
        <View key={key} role="radiogroup" aria-label={title} style={styles.row}>
          <Text style={[text.label, styles.title]}>{title}</Text>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.choices}
          >
            {choices.map(([value, label]) => (
              <Chip
                key={value}
                label={label}
                selected={value === chosen[key]}
                onPress={() => onChange({ [key]: value })}
                testID={`video-${key}-${value}`}
              />
            ))}
          </ScrollView>
        </View>
      ))}
    </ScrollView>
  );
}

VideoOptions.propTypes = {
  chosen: PropTypes.object.isRequired,
  tracks: PropTypes.array.isRequired,
  onChange: PropTypes.func.isRequired,
};

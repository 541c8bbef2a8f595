import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { styles } from '../../styles/studio/StudioTile.styles';
import { text } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TileArt } from './TileArt';

export function StudioTile({ art, title, detail, onPress }) {
  return (
    <Touchable style={styles.tile} onPress={onPress} testID={`studio-${art}`}>
      <View style={styles.art} aria-hidden>
        <TileArt kind={art} />
      </View>
      <View style={styles.words}>
        <Text style={text.title}>{title}</Text>
        <Text style={text.secondary}>{detail}</Text>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

StudioTile.propTypes = {
  art: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

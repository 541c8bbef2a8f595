import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { avatarLink } from '../../stores/sharing';
import { avatarStyles as styles } from '../../styles/account';
import { Icon } from '../common/Icon';

/** A person's picture, or their initial. `uri` shows a picture that is not saved yet. */
export function Avatar({ person, uri, size = 40 }) {
  const source = uri ?? avatarLink(person);
  const [initial] = person.displayName?.trim() ?? '';
  return (
    <View style={[styles.circle, { width: size, height: size }]} aria-hidden>
      {initial ? (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.46} />
      )}
      {source ? (
        <Image
          source={{ uri: source }}
          style={[styles.picture, uri && styles.unsaved]}
          testID="avatar"
        />
      ) : null}
    </View>
  );
}

Avatar.propTypes = {
  person: PropTypes.shape({ avatarUrl: PropTypes.string, displayName: PropTypes.string })
    .isRequired,
  uri: PropTypes.string,
  size: PropTypes.number,
};

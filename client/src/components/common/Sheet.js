import PropTypes from 'prop-types';
import { KeyboardAvoidingView, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../../styles/common/Sheet.styles';
import { space, text } from '../../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

/**
 * A white sheet that rises over the screen for as long as it is rendered. Its content lies outside
 * the navigator, so it gets `navigation` through props.
 */
export function Sheet({ title, onClose, children, testID }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <Pressable aria-hidden style={styles.scrim} onPress={onClose} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            { marginTop: insets.top + 48, paddingBottom: insets.bottom + space.lg },
          ]}
          testID={testID}
        >
          <View style={styles.head}>
            <Text role="heading" style={[text.title, styles.title]} numberOfLines={2}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
  testID: PropTypes.string,
};

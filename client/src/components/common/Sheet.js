import PropTypes from 'prop-types';
import { Animated, KeyboardAvoidingView, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sheetStyles as styles } from '../../styles/common';
import { space, text } from '../../theme';
import { guardPress } from './doubleTap';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useRise } from './useRise';

/**
 * A white sheet that rises over the screen for as long as it is rendered. Its content lies outside
 * the navigator, so it gets `navigation` through props. `isTall` keeps it still while its content
 * changes.
 */
export function Sheet({ title, isTall, onClose, children, testID }) {
  const insets = useSafeAreaInsets();
  const rise = useRise();
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={guardPress(onClose)} />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            isTall && styles.tall,
            rise,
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
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  isTall: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
  testID: PropTypes.string,
};

import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import { messageCardStyles as styles } from '../../styles/common';
import { text } from '../../theme';
import { IconBadge } from './IconBadge';

/**
 * An empty or failed state: an icon, a title, one sentence, and buttons as its children. What is
 * `above` scrolls with it.
 */
export function MessageCard({ icon, title, message, above, children, testID }) {
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      {above ? <View style={styles.above}>{above}</View> : null}
      <View style={styles.card} testID={testID}>
        <IconBadge icon={icon} size={64} />
        <Text role="heading" style={[text.title, styles.centred]}>
          {title}
        </Text>
        <Text style={[text.body, styles.centred, styles.message]}>{message}</Text>
        {children ? <View style={styles.buttons}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

MessageCard.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  above: PropTypes.node,
  children: PropTypes.node,
  testID: PropTypes.string,
};

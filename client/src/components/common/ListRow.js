import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { listRowStyles as styles } from '../../styles/common';
import { text } from '../../theme';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/** A row led by an icon badge, or by `leading` in its place. */
export function ListRow({ icon, leading, title, detail, trailing, onPress, ...rest }) {
  const Row = onPress ? Touchable : View;
  return (
    <Row style={styles.row} onPress={onPress} {...rest}>
      {leading ?? <IconBadge icon={icon} />}
      <View style={styles.words}>
        <Text style={text.heading} numberOfLines={2}>
          {title}
        </Text>
        {detail ? <Text style={text.secondary}>{detail}</Text> : null}
      </View>
      {trailing}
    </Row>
  );
}

ListRow.propTypes = {
  icon: PropTypes.string,
  leading: PropTypes.node,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  trailing: PropTypes.node,
  onPress: PropTypes.func,
};

import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { tripHeadingStyles as styles } from '../../styles/editor';
import { colors, text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { editorShape } from '../../utils/shapes';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const LONG_TITLE = 32;

export function TripHeading({ editor, isExpanded, onToggle }) {
  const { route, isOwner } = editor;
  const Words = isOwner ? Touchable : View;
  return (
    <View style={styles.heading}>
      <Words
        style={styles.words}
        aria-label={isOwner ? `Rename ${route.title}` : undefined}
        onPress={isOwner ? () => editor.open('title') : undefined}
      >
        <View style={styles.titleLine}>
          <Text
            style={[route.title.length > LONG_TITLE ? text.heading : text.title, styles.title]}
            numberOfLines={isExpanded ? undefined : 3}
            testID="trip-title"
          >
            {route.title}
          </Text>
          {isOwner ? <Icon name="pencil" size={14} color={colors.secondary} /> : null}
        </View>
        <Text style={text.secondary} numberOfLines={1}>
          {route.status === 'live' ? <Text style={styles.mark}>Live · </Text> : null}
          {isOwner ? null : <Text style={styles.mark}>Buddy · </Text>}
          {formatDateRange(route.startDate, route.endDate)}
        </Text>
      </Words>
      <IconButton icon="add" label="Add photos" onPress={editor.addPhotos} />
      <IconButton
        icon={isExpanded ? 'chevron-down' : 'chevron-up'}
        label={isExpanded ? 'Show more map' : 'Show more itinerary'}
        onPress={onToggle}
      />
    </View>
  );
}

TripHeading.propTypes = {
  editor: editorShape.isRequired,
  isExpanded: PropTypes.bool.isRequired,
  onToggle: PropTypes.func.isRequired,
};

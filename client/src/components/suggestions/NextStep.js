import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { nextStepStyles as styles } from '../../styles/suggestions';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { editorShape } from '../../utils/shapes';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { describeSuggestion } from './wording';

function Banner({ icon, title, detail, ...rest }) {
  return (
    <Touchable style={styles.banner} {...rest}>
      <Icon name={icon} size={22} />
      <View style={styles.words}>
        <Text style={text.heading}>{title}</Text>
        <Text style={text.secondary} numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

Banner.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string.isRequired,
};

/** The row that leads on: to the things to check, or once the route is right, to its video. */
export function NextStep({ editor }) {
  const { route, suggestions, navigation } = editor;
  if (!suggestions) return null;
  if (suggestions.length > 0) {
    return (
      <Banner
        icon="sparkles"
        title={`${formatCount(suggestions.length, 'thing')} to check`}
        detail={describeSuggestion(suggestions[0]).title}
        onPress={() => editor.open('suggestions')}
        testID="suggestions"
      />
    );
  }
  const isFinished = route.status !== 'live' && route.stopCount > 0;
  if (!isFinished || route.trayItemIds.length > 0) return null;
  return (
    <Banner
      icon="film"
      title="Make the video"
      detail="Every photo has its place."
      onPress={() => navigation.navigate('VideoMaker', { tripId: route.id })}
      testID="make-video"
    />
  );
}

NextStep.propTypes = { editor: editorShape.isRequired };

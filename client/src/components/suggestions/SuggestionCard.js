import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { suggestionStyles as styles } from '../../styles/suggestions';
import { text } from '../../theme';
import { routeShape } from '../../utils/shapes';
import { Chip } from '../common/Chip';
import { IconBadge } from '../common/IconBadge';
import { TripPhoto } from '../photos/TripPhoto';
import { describeSuggestion } from './wording';

const PREVIEWS = 3;

export function SuggestionCard({ route, suggestion, disabled, onAccept, onDecline }) {
  const { icon, title, lines } = describeSuggestion(suggestion);
  const previewIds = [...new Set(suggestion.itemIds)].filter((id) => route.items[id]);
  return (
    <View style={styles.card} testID={`suggestion-${suggestion.kind}`}>
      <IconBadge icon={icon} />
      <View style={styles.body}>
        <Text style={text.heading}>{title}</Text>
        <Text style={text.secondary}>{lines.join('\n')}</Text>
        <View style={styles.foot}>
          <View style={styles.photos}>
            {previewIds.slice(0, PREVIEWS).map((id) => (
              <TripPhoto key={id} tripId={route.id} item={route.items[id]} style={styles.photo} />
            ))}
          </View>
          <View style={styles.answers}>
            <Chip
              label="No"
              aria-label={`No: ${title}`}
              style={styles.answer}
              disabled={disabled}
              onPress={onDecline}
            />
            <Chip
              label="Accept"
              aria-label={`Accept: ${title}`}
              icon="checkmark"
              style={styles.answer}
              disabled={disabled}
              onPress={onAccept}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

SuggestionCard.propTypes = {
  route: routeShape.isRequired,
  suggestion: PropTypes.object.isRequired,
  disabled: PropTypes.bool,
  onAccept: PropTypes.func.isRequired,
  onDecline: PropTypes.func.isRequired,
};

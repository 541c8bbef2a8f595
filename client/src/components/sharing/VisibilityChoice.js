import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { VISIBILITIES } from '#core/sharing';
import { VISIBILITY_LOOKS } from '../../data/visibilities';
import { useSession } from '../../stores/session';
import { setVisibility } from '../../stores/sharing';
import { sharingPanelStyles as styles } from '../../styles/sharing';
import { text } from '../../theme';
import { Chip } from '../common/Chip';
import { useAction } from '../common/useAction';
import { FollowersNote } from './FollowersNote';

function explain({ status, visibility }) {
  const { audience } = VISIBILITY_LOOKS[visibility];
  if (visibility === 'private') return `Seen by ${audience}.`;
  const when = status === 'draft' ? 'Once published, it is seen' : 'Seen';
  return `${when} by ${audience}. Only buddies get exact positions and times, and a start or end at home shows as the town.`;
}

export function VisibilityChoice({ route }) {
  const handle = useSession((state) => state.user?.handle);
  const [choose, isBusy] = useAction((visibility) => setVisibility(route.id, visibility));
  return (
    <View style={styles.section}>
      <Text role="heading" style={text.heading}>
        Who can see it
      </Text>
      <View role="radiogroup" aria-busy={isBusy} style={[styles.chips, isBusy && styles.busy]}>
        {VISIBILITIES.map((visibility) => (
          <Chip
            key={visibility}
            label={VISIBILITY_LOOKS[visibility].label}
            icon={VISIBILITY_LOOKS[visibility].icon}
            selected={visibility === route.visibility}
            disabled={isBusy}
            style={styles.chip}
            onPress={() => choose(visibility)}
            testID={`visibility-${visibility}`}
          />
        ))}
      </View>
      <Text style={text.secondary}>{explain(route)}</Text>
      {route.visibility === 'followers' && handle ? <FollowersNote handle={handle} /> : null}
    </View>
  );
}

VisibilityChoice.propTypes = { route: PropTypes.object.isRequired };

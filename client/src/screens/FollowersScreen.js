import PropTypes from 'prop-types';
import { useState } from 'react';
import { Switch, View } from 'react-native';
import { Chip } from '../components/common/Chip';
import { ListRow } from '../components/common/ListRow';
import { Page } from '../components/common/Page';
import { RemoteState } from '../components/common/RemoteState';
import { useAction } from '../components/common/useAction';
import { useWatch } from '../components/common/useWatch';
import { FOLLOW_LISTS, FollowList } from '../components/people/FollowList';
import { useProfile } from '../stores/remote';
import { useSession } from '../stores/session';
import { setApproval } from '../stores/sharing';
import { followsStyles as styles } from '../styles/people';
import { colors } from '../theme';

function ApprovalRow({ isOn }) {
  const [toggle, isBusy] = useAction(() => setApproval(!isOn));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      icon="shield-checkmark-outline"
      title="Approve new followers"
      detail={isOn ? 'People must ask to follow you.' : 'Anyone with an account can follow you.'}
      trailing={
        // The whole row is the control.
        <View aria-hidden inert style={styles.inert}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.primary, false: colors.secondary }}
            activeThumbColor={colors.surface}
          />
        </View>
      }
      disabled={isBusy}
      onPress={toggle}
      testID="approval"
    />
  );
}

ApprovalRow.propTypes = { isOn: PropTypes.bool.isRequired };

function Follows({ profile: { approvesFollowers, requestCount } }) {
  const [list, setList] = useState(requestCount > 0 ? 'requests' : 'followers');
  return (
    <>
      <View style={styles.header}>
        <ApprovalRow isOn={approvesFollowers} />
        <View role="radiogroup" style={styles.lists}>
          {Object.entries(FOLLOW_LISTS).map(([name, { label }]) => (
            <Chip
              key={name}
              label={name === 'requests' && requestCount > 0 ? `${label} · ${requestCount}` : label}
              selected={name === list}
              onPress={() => setList(name)}
            />
          ))}
        </View>
      </View>
      <FollowList key={list} list={list} />
    </>
  );
}

Follows.propTypes = { profile: PropTypes.object.isRequired };

export function FollowersScreen() {
  const query = useProfile(useSession((state) => state.user?.handle));
  useWatch(query);
  return (
    <Page title="Followers" testID="followers">
      {query.data ? <Follows profile={query.data} /> : <RemoteState query={query} />}
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, Text, View } from 'react-native';
import { useFollows } from '../../stores/remote';
import { decideOnFollower, setFollowing } from '../../stores/sharing';
import { followsStyles as styles } from '../../styles/people';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { RemoteState } from '../common/RemoteState';
import { useAction } from '../common/useAction';
import { useWatch } from '../common/useWatch';
import { PersonRow } from './PersonRow';

const decide = (decision) => (person) => decideOnFollower(person.id, decision);

const REMOVAL =
  'They stop seeing your trips for followers, and cannot follow you again until you let them back. They are not told.';

export const FOLLOW_LISTS = {
  followers: {
    label: 'Followers',
    empty: 'Nobody follows you yet. Send friends the link to a trip, or your handle.',
    choices: [{ label: 'Remove', warning: REMOVAL, run: decide('remove') }],
  },
  following: {
    label: 'Following',
    empty: 'You follow nobody yet. Find travellers on the Explore tab.',
    choices: [{ label: 'Unfollow', run: ({ handle }) => setFollowing(handle, false) }],
  },
  requests: {
    label: 'Requests',
    empty: 'Nobody is waiting for an answer.',
    choices: [
      { label: 'Decline', run: decide('decline') },
      { label: 'Approve', kind: 'filled', run: decide('approve') },
    ],
  },
  removed: {
    label: 'Removed',
    empty: 'Followers whom you remove are listed here, so that you can let them back.',
    choices: [{ label: 'Let back', run: decide('letBack') }],
  },
};

function FollowRow({ person, choices }) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState(null);
  const [choose, isBusy] = useAction(({ run }) => run(person));
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <PersonRow
          person={person}
          onPress={() => navigation.navigate('UserProfile', { handle: person.handle })}
        />
      </View>
      {choices.map((choice) => (
        <Button
          key={choice.label}
          compact
          kind={choice.kind ?? 'text'}
          label={choice.label}
          accessibilityLabel={`${choice.label} @${person.handle}`}
          disabled={isBusy}
          onPress={() => (choice.warning ? setAsked : choose)(choice)}
        />
      ))}
      {asked ? (
        <ConfirmSheet
          title={`${asked.label} ${person.displayName}?`}
          message={asked.warning}
          confirmLabel={asked.label}
          busy={isBusy}
          onConfirm={() => choose(asked)}
          onClose={() => setAsked(null)}
        />
      ) : null}
    </View>
  );
}

FollowRow.propTypes = { person: PropTypes.object.isRequired, choices: PropTypes.array.isRequired };

/** The people on one of the user's `FOLLOW_LISTS`, with what can be done about each. */
export function FollowList({ list }) {
  const query = useFollows(list);
  useWatch(query);
  if (!query.data) return <RemoteState query={query} />;
  const { empty, choices } = FOLLOW_LISTS[list];
  return (
    <FlatList
      data={query.data.pages.flatMap((page) => page.people)}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <FollowRow person={item} choices={choices} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListEmptyComponent={<Text style={text.secondary}>{empty}</Text>}
    />
  );
}

FollowList.propTypes = { list: PropTypes.oneOf(Object.keys(FOLLOW_LISTS)).isRequired };

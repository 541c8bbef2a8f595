import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { FlatList, Text } from 'react-native';
import { usePeopleFound } from '../../stores/remote';
import { peopleFoundStyles as styles } from '../../styles/people';
import { text } from '../../theme';
import { RemoteState } from '../common/RemoteState';
import { PersonRow } from './PersonRow';

export function PeopleFound({ start }) {
  const navigation = useNavigation();
  const query = usePeopleFound(start);
  if (!query.data) return <RemoteState query={query} />;
  return (
    <FlatList
      data={query.data.people}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <PersonRow
          person={item}
          onPress={() => navigation.navigate('UserProfile', { handle: item.handle })}
        />
      )}
      ListEmptyComponent={
        <Text style={text.secondary}>
          No name or handle starts with “{start}”. Check the spelling.
        </Text>
      }
    />
  );
}

PeopleFound.propTypes = { start: PropTypes.string.isRequired };

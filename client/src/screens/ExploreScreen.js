import { useState } from 'react';
import { View } from 'react-native';
import { cleanHandle } from '#core/accounts';
import { Page } from '../components/common/Page';
import { TextField } from '../components/common/TextField';
import { PeopleFound } from '../components/people/PeopleFound';
import { PublicTrips } from '../components/people/PublicTrips';
import { styles } from '../styles/ExploreScreen.styles';

export function ExploreScreen() {
  const [typed, setTyped] = useState('');
  const start = cleanHandle(typed);
  return (
    <Page title="Explore" isTab testID="explore">
      <View style={styles.search}>
        <TextField
          label="Find a traveller"
          placeholder="@handle"
          value={typed}
          maxLength={30}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          onChangeText={setTyped}
        />
      </View>
      {start ? <PeopleFound start={start} /> : <PublicTrips />}
    </Page>
  );
}

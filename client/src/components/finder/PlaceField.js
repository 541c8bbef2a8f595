import PropTypes from 'prop-types';
import { View } from 'react-native';
import { placeFieldStyles as styles } from '../../styles/finder';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { TextField } from '../common/TextField';

const ICONS = {
  country: 'flag-outline',
  region: 'map-outline',
  city: 'business-outline',
  landmark: 'star-outline',
};

export function PlaceField({ search }) {
  const { typed, place, suggestions, isUnknown, type, choose, settle } = search;
  return (
    <View>
      <TextField
        label="Place"
        placeholder="Any city or country"
        value={typed}
        onChangeText={type}
        onSubmitEditing={settle}
        hint={place?.detail}
        error={isUnknown ? 'No such place is known. Try a larger town or the country.' : undefined}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={80}
        testID="finder-place"
      />
      {typed ? (
        <View style={styles.clear}>
          <IconButton icon="close" label="Clear the place" onPress={() => type('')} />
        </View>
      ) : null}
      {suggestions.map((each) => (
        <ListRow
          key={each.id}
          icon={ICONS[each.type]}
          title={each.name}
          detail={each.detail}
          onPress={() => choose(each)}
          testID="place-suggestion"
        />
      ))}
    </View>
  );
}

PlaceField.propTypes = { search: PropTypes.object.isRequired };

import PropTypes from 'prop-types';
import { FlatList, Text } from 'react-native';
import { leftOutStyles as styles } from '../../styles/picker';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';

/** Names each file that could not be read, and why. */
export function LeftOut({ skipped, tripCount, onContinue }) {
  const action = ['Go back', 'Open the route'][tripCount] ?? 'See the trips';
  const outcome =
    tripCount > 0 ? 'The rest are on your route.' : 'There was nothing else to place.';
  return (
    <Page
      title="Left out"
      onBack={onContinue}
      footer={<Button label={action} onPress={onContinue} />}
      testID="left-out"
    >
      <FlatList
        data={skipped}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text style={text.body}>
            {formatCount(skipped.length, 'file')} could not be read. {outcome}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow icon="alert-circle-outline" title={item.file} detail={item.reason} />
        )}
      />
    </Page>
  );
}

LeftOut.propTypes = {
  skipped: PropTypes.array.isRequired,
  tripCount: PropTypes.number.isRequired,
  onContinue: PropTypes.func.isRequired,
};

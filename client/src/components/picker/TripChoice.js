import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { tripChoiceStyles as styles } from '../../styles/picker';
import { text } from '../../theme';
import { formatCount, formatDateRange } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { CheckMark } from './CheckMark';
import { countAssets } from './pickWords';

/** Lists the trips that a pick holds, and the ways to take them. */
export function TripChoice({ plan, isAdding }) {
  const { survey, take, setTake, keepsRest, setKeepsRest } = plan;
  const { all, trips, rest, hasHome } = survey;

  const option = (value, title, detail) => (
    <ListRow
      key={value}
      role="radio"
      aria-checked={take === value}
      leading={<CheckMark isChecked={take === value} />}
      onPress={() => setTake(value)}
      testID="trip-choice"
      {...{ title, detail }}
    />
  );
  return (
    <View role="radiogroup">
      <Text style={[text.body, styles.intro]}>
        These photos hold {formatCount(trips.length, 'trip')}
        {hasHome ? ', and days at home' : ''}.
      </Text>
      {isAdding || trips.length < 2 ? null : option('each', 'Each as its own trip')}
      {take === 'each' && rest.length > 0 ? (
        <ListRow
          role="checkbox"
          aria-checked={keepsRest}
          leading={<View style={styles.indent} />}
          title={`Keep the other ${countAssets(rest)}`}
          detail="In no trip, so in a draft of their own."
          trailing={<CheckMark isChecked={keepsRest} />}
          onPress={() => setKeepsRest(!keepsRest)}
          testID="keep-rest"
        />
      ) : null}
      {option('all', isAdding ? 'All of them' : 'All as one trip', countAssets(all))}
      {trips.map(({ id, title, startDate, endDate, assets }) =>
        option(
          id,
          `Only ${title ?? 'this one'}`,
          `${formatDateRange(startDate, endDate)} · ${countAssets(assets)}`,
        ),
      )}
    </View>
  );
}

TripChoice.propTypes = { plan: PropTypes.object.isRequired, isAdding: PropTypes.bool.isRequired };

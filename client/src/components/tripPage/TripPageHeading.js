import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { VISIBILITY_LOOKS } from '../../data/visibilities';
import { tripPageHeadingStyles as styles } from '../../styles/tripPage';
import { text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { FinishTrip } from '../sharing/FinishTrip';
import { SharingPanel } from '../sharing/SharingPanel';
import { Figures } from '../trip/Figures';

const STATUS_WORDS = { draft: ' · Draft', live: ' · Live', published: '' };

export function TripPageHeading({ route, isOwner }) {
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const { label, icon } = VISIBILITY_LOOKS[route.visibility];
  return (
    <View style={styles.heading}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text role="heading" style={text.title} testID="page-title">
            {route.title}
          </Text>
          <Text style={text.secondary}>
            {formatDateRange(route.startDate, route.endDate) + STATUS_WORDS[route.status]}
          </Text>
        </View>
        {isOwner ? (
          <Chip {...{ label, icon }} onPress={() => setIsSharing(true)} testID="visibility-chip" />
        ) : null}
      </View>
      <Figures route={route} />
      {isOwner ? <FinishTrip route={route} /> : null}
      {isSharing ? (
        <Sheet title="Share" onClose={() => setIsSharing(false)} testID="share-sheet">
          <SharingPanel tripId={route.id} navigation={navigation} />
        </Sheet>
      ) : null}
    </View>
  );
}

TripPageHeading.propTypes = { route: PropTypes.object.isRequired, isOwner: PropTypes.bool };

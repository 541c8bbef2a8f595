import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { MAGNET_MIN_PHOTOS } from '#core/sharing';
import { fridgeDoorStyles as styles } from '../../styles/people';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Magnet } from './Magnet';

const HOW_TO_EARN = `Publish a trip with ${MAGNET_MIN_PHOTOS} photos or more to earn a magnet for each of its cities and countries.`;

/** The newest magnets on a profile, leading to the whole Fridge. */
export function FridgeDoor({ profile: { person, magnetCount, newestMagnets }, isOwn }) {
  const navigation = useNavigation();
  const hasMagnets = magnetCount > 0;
  const Door = hasMagnets ? Touchable : View;
  const open = () => navigation.navigate('Fridge', { handle: person.handle });
  return (
    <Door style={styles.door} onPress={open} testID="fridge-door">
      <View style={styles.handle} />
      <View style={styles.top}>
        <Text style={[text.heading, styles.title]}>Virtual Fridge</Text>
        <Text style={text.secondary}>{formatCount(magnetCount, 'magnet')}</Text>
        {hasMagnets ? <Icon name="chevron-forward" /> : null}
      </View>
      {hasMagnets ? (
        <View style={styles.magnets}>
          {newestMagnets.map((magnet) => (
            <Magnet key={magnet.id} magnet={magnet} size={86} />
          ))}
        </View>
      ) : (
        <Text style={text.secondary}>
          {isOwn ? HOW_TO_EARN : 'Nothing on it that you can see.'}
        </Text>
      )}
    </Door>
  );
}

FridgeDoor.propTypes = { profile: PropTypes.object.isRequired, isOwn: PropTypes.bool.isRequired };

import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { useNetwork } from '../../stores/network';
import { publishTrip } from '../../stores/sharing';
import { useUploads } from '../../stores/uploads';
import { sharingPanelStyles as styles } from '../../styles/sharing';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { useAction } from '../common/useAction';
import { Magnet } from '../fridge/Magnet';
import { whatPublishDoes, whatPublishEarned, whatStaysInTray, whyNotPublish } from './publishWords';

export function Publishing({ route }) {
  const isOnline = useNetwork((state) => state.isOnline);
  const obstacle = whyNotPublish(route, useUploads(route.id), isOnline);
  const [award, setAward] = useState(null);
  const [publish, isPublishing] = useAction(() => publishTrip(route.id).then(setAward));

  const outcome = award ? `Published. ${whatPublishEarned(award)}` : null;
  return (
    <View style={styles.section}>
      <Button
        kind={route.status === 'published' ? 'outlined' : 'filled'}
        label={route.status === 'published' ? 'Publish again' : 'Publish'}
        busy={isPublishing}
        disabled={Boolean(obstacle)}
        onPress={publish}
        testID="publish"
      />
      <Text aria-live="polite" style={text.secondary} testID="publish-note">
        {obstacle ?? outcome ?? whatPublishDoes(route)}
      </Text>
      {route.trayItemIds.length > 0 ? (
        <Text style={text.secondary}>{whatStaysInTray(route)}</Text>
      ) : null}
      {award?.magnets.length ? (
        <ScrollView horizontal tabIndex={0}>
          {award.magnets.map((magnet) => (
            <Magnet key={magnet.id} magnet={magnet} size={104} />
          ))}
        </ScrollView>
      ) : null}
    </View>
  );
}

Publishing.propTypes = { route: PropTypes.object.isRequired };

import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { useNetwork } from '../../stores/network';
import { finishTrip, publishTrip } from '../../stores/sharing';
import { useUploads } from '../../stores/uploads';
import { sharingPanelStyles as styles } from '../../styles/sharing';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { useAction } from '../common/useAction';
import { Magnet } from '../fridge/Magnet';
import { whatPublishDoes, whatPublishEarned, whyNotPublish } from './publishWords';

const FINISH_NOTE = 'Add each day’s photos as you go. Finish when you are home.';
const OFFLINE_NOTE = 'You are offline. Finish when you are back online.';

/** Finish for a Live Trip, and Publish for any other. */
export function Publishing({ route }) {
  const isOnline = useNetwork((state) => state.isOnline);
  const obstacle = whyNotPublish(route, useUploads(route.id), isOnline);
  const [wasLive] = useState(route.status === 'live');
  const [award, setAward] = useState(null);
  const [publish, isPublishing] = useAction(() => publishTrip(route.id).then(setAward));
  const [finish, isFinishing] = useAction(() => finishTrip(route.id));

  if (route.status === 'live') {
    return (
      <View style={styles.section}>
        <Button label="Finish trip" busy={isFinishing} disabled={!isOnline} onPress={finish} />
        <Text style={text.secondary}>{isOnline ? FINISH_NOTE : OFFLINE_NOTE}</Text>
      </View>
    );
  }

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
        {obstacle ?? outcome ?? whatPublishDoes(route, wasLive)}
      </Text>
      {award?.magnets.length ? (
        <ScrollView horizontal>
          {award.magnets.map((magnet) => (
            <Magnet key={magnet.id} magnet={magnet} size={104} />
          ))}
        </ScrollView>
      ) : null}
    </View>
  );
}

Publishing.propTypes = { route: PropTypes.object.isRequired };

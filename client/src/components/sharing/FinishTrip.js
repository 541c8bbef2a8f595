import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text } from 'react-native';
import { useNetwork } from '../../stores/network';
import { finishTrip } from '../../stores/sharing';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';
import { useAction } from '../common/useAction';
import { Publishing } from './Publishing';

const ONLOOKERS = {
  private: '',
  followers: ' Your followers see it again only once you publish it.',
  public: ' Your followers and everyone else see it again only once you publish it.',
};

/** On its owner's Live Trip, a button that asks, finishes the trip and then offers Publish. */
export function FinishTrip({ route }) {
  const isOnline = useNetwork((state) => state.isOnline);
  const [isOpen, setIsOpen] = useState(false);
  const [finish, isBusy] = useAction(() => finishTrip(route.id));
  const close = () => setIsOpen(false);
  const onlookers = ONLOOKERS[route.visibility];

  if (route.status !== 'live') {
    return isOpen ? (
      <Sheet title="Trip finished" onClose={close} testID="finished-sheet">
        {route.status === 'draft' ? (
          <Text style={text.body}>It is a draft now.{onlookers}</Text>
        ) : null}
        <Publishing route={route} />
      </Sheet>
    ) : null;
  }
  return (
    <>
      <Button
        kind="outlined"
        icon="flag-outline"
        label={isOnline ? 'Finish trip' : 'Finish when you are online'}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ConfirmSheet
          title="Finish this trip?"
          message={`It gets its end date and becomes a draft, which you can still edit. It cannot go live again.${onlookers}`}
          confirmLabel="Finish"
          busy={isBusy}
          onConfirm={finish}
          onClose={close}
        />
      ) : null}
    </>
  );
}

FinishTrip.propTypes = { route: PropTypes.object.isRequired };

import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { pageStyles as styles } from '../../styles/common';
import { Button } from '../common/Button';
import { ConfirmPickSheet } from './ConfirmPickSheet';
import { countAssets } from './pickWords';

/** The button under a selection, which leads to Confirm. The other props go to that sheet. */
export function PickFooter({ assets, busy, ...pick }) {
  const [isConfirming, setConfirming] = useState(false);
  return (
    <View style={styles.footer}>
      <Button
        label={assets.length > 0 ? `Use ${countAssets(assets)}` : 'Select photos to go on'}
        busy={busy}
        disabled={assets.length === 0}
        onPress={() => setConfirming(true)}
        testID="use-picked"
      />
      {isConfirming ? (
        <ConfirmPickSheet assets={assets} {...pick} onClose={() => setConfirming(false)} />
      ) : null}
    </View>
  );
}

PickFooter.propTypes = { assets: PropTypes.array.isRequired, busy: PropTypes.bool };

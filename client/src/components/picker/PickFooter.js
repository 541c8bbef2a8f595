import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { pageStyles as styles } from '../../styles/common';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ConfirmPickSheet } from './ConfirmPickSheet';
import { countAssets, overLimit } from './pickWords';

/** The button under a selection, which leads to Confirm. The other props go to that sheet. */
export function PickFooter({ assets, busy, ...pick }) {
  const [isOpen, setOpen] = useState(false);
  const refusal = overLimit(assets.length);
  const close = () => setOpen(false);
  return (
    <View style={styles.footer}>
      <Button
        label={assets.length > 0 ? `Use ${countAssets(assets)}` : 'Select photos to go on'}
        busy={busy}
        disabled={assets.length === 0}
        onPress={() => setOpen(true)}
        testID="use-picked"
      />
      {isOpen && refusal ? (
        <Sheet title="Too many for one trip" onClose={close}>
          <Text style={text.body}>{refusal}</Text>
          <Button label="Back to the photos" onPress={close} />
        </Sheet>
      ) : null}
      {isOpen && !refusal ? <ConfirmPickSheet assets={assets} {...pick} onClose={close} /> : null}
    </View>
  );
}

PickFooter.propTypes = { assets: PropTypes.array.isRequired, busy: PropTypes.bool };

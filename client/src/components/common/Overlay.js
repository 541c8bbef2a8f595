import PropTypes from 'prop-types';
import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { addOverlay } from '../../stores/overlays';
import { Layer } from './Layer';
import { useBackButton } from './useBackButton';

/**
 * Lies over the whole app. Android's back button and VoiceOver's escape close it. New props reach
 * its children a render late, which makes a phone undo each key: give a field `defaultValue`, or
 * keep its state inside.
 */
export function Overlay({ onClose, children }) {
  const id = useId();
  useBackButton(onClose);
  useLayoutEffect(() => {
    // A KeyboardAvoidingView does not notice a keyboard that was up before it.
    Keyboard.dismiss();
    return addOverlay(id);
  }, [id]);

  return (
    <Portal>
      <Layer overlayId={id} onAccessibilityEscape={onClose}>
        {children}
      </Layer>
    </Portal>
  );
}

Overlay.propTypes = { onClose: PropTypes.func.isRequired, children: PropTypes.node };

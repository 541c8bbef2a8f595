import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useOverlays } from '../../stores/overlays';
import { layerStyles as styles } from '../../styles/common';

/**
 * The app, or with `overlayId` an overlay. A phone ignores `aria-modal`, so every layer but the top
 * one hides itself from VoiceOver and TalkBack, and in a browser from the Tab key too.
 */
export function Layer({ overlayId, ...rest }) {
  const isCovered = useOverlays(({ ids }) => ids[ids.length - 1] !== overlayId);
  return (
    <View
      collapsable={false}
      inert={isCovered}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
      {...rest}
    />
  );
}

Layer.propTypes = { overlayId: PropTypes.string };

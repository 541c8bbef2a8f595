import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

/** Fills its parent with an image, which expo-image decodes at the size of the view. */
export function Picture({ uri, contentFit, label, onLoad, onError }) {
  return (
    <Image
      source={{ uri }}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
      testID="photo-picture"
      onDisplay={onLoad}
      onError={onError}
    />
  );
}

Picture.propTypes = {
  uri: PropTypes.string.isRequired,
  contentFit: PropTypes.string.isRequired,
  label: PropTypes.string,
  onLoad: PropTypes.func,
  onError: PropTypes.func.isRequired,
};

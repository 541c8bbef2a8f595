import { createElement } from 'react';
import { library } from './expo-media-library/library';

export const Image = (props) => createElement('ExpoImage', props);

/** Follows ImageLoadTask.kt: Glide shrinks to fit, and never enlarges. */
Image.loadAsync = async ({ uri }, { maxWidth, maxHeight }) => {
  const { width, height, greyAt, filename } = library.pictureAt(uri);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    greyAt,
    isAnimated: filename.endsWith('.gif'),
    release: jest.fn(),
  };
};

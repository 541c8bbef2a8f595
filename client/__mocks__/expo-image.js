import { createElement, useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { library } from './expo-media-library/library';

function shrink(picture, maxWidth, maxHeight) {
  const scale = Math.min(1, maxWidth / picture.width, maxHeight / picture.height);
  return { width: Math.round(picture.width * scale), height: Math.round(picture.height * scale) };
}

/** The pictures on screen, by address and width of the view. */
export const displayed = (globalThis.mockDisplayed ??= new Map());

/**
 * Follows ImageView.swift and PhotoLibraryAssetLoader.swift: the library is asked for the view's
 * size, and a picture that does not come from iCloud gives no event at all.
 */
function display({ source, style, onLoad, onDisplay, onError }) {
  const asset = library.findAt(source.uri);
  if (!asset) return onError({ error: 'Asset not found in the Photo Library' });
  if (asset.neverArrives || (asset.isInCloud && library.isOffline)) return undefined;
  const side = PixelRatio.getPixelSizeForLayoutSize(style.width);
  const size = shrink(asset, side, side);
  displayed.set(`${source.uri} ${style.width}`, { ...size, side, greyAt: asset.greyAt });
  onLoad({ source: size });
  return onDisplay();
}

export function Image(props) {
  useEffect(() => {
    if (props.onDisplay && props.source.uri.startsWith('ph://')) display(props);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A view loads once for each address.
  }, [props.source?.uri]);
  return createElement('ExpoImage', props);
}

/** Follows ImageLoadTask.kt: Glide shrinks to fit, and never enlarges. */
Image.loadAsync = async ({ uri }, { maxWidth, maxHeight }) => {
  const picture = await library.pictureAt(uri);
  return {
    ...shrink(picture, maxWidth, maxHeight),
    greyAt: picture.greyAt,
    isAnimated: picture.filename.endsWith('.gif'),
    release: jest.fn(),
  };
};

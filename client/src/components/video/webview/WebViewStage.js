'use dom';

import { useFonts } from 'expo-font';
import * as mediabunny from 'mediabunny';
import { fontFiles } from '../../../theme/fontFiles';
import { HAD_PROPS } from './firstProps';
import { Stage } from './Stage';

window[HAD_PROPS] = '$$EXPO_INITIAL_PROPS' in window;

const loadMediabunny = async () => mediabunny;

/** The page inside the phone's WebView. Expo bundles it apart from the app, with its own fonts. */
export default function WebViewStage(props) {
  const [hasFonts, fontError] = useFonts(fontFiles);
  return hasFonts || fontError ? <Stage {...props} loadMediabunny={loadMediabunny} /> : null;
}

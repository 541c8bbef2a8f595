'use dom';

import { useFonts } from 'expo-font';
import * as mediabunny from 'mediabunny';
import { fontFiles } from '../../../theme/fontFiles';
import { Stage } from './Stage';

const loadMediabunny = async () => mediabunny;

/** The page inside the phone's WebView. Expo bundles it apart from the app, with its own fonts. */
export default function WebViewStage(props) {
  const [hasFonts, fontError] = useFonts(fontFiles);
  return hasFonts || fontError ? <Stage {...props} loadMediabunny={loadMediabunny} /> : null;
}

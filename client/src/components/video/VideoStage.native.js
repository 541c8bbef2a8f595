import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { useSecurePage } from './useSecurePage';
import { writeRestartScript } from './webview/firstProps';
import WebViewStage from './webview/WebViewStage';

const WEB_VIEW = {
  style: { flex: 1 },
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
};

/** The renderer, in a WebView. Each render sends all props across again, so keep them steady. */
export const VideoStage = memo(function VideoStage(props) {
  const [life, setLife] = useState(0);
  const dom = {
    ...WEB_VIEW,
    ...useSecurePage(),
    ...(Platform.OS === 'android' && { injectedJavaScript: writeRestartScript(props) }),
    // Expo would reload it, but on Android a WebView that has lost its renderer is dead for good.
    onRenderProcessGone: () => setLife(life + 1),
  };
  return <WebViewStage key={life} {...props} dom={dom} />;
});

/** All that a video needs is in the app already. */
export function prepareForOffline() {}

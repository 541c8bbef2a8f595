import { memo } from 'react';
import WebViewStage from './webview/WebViewStage';

const WEB_VIEW = {
  style: { flex: 1 },
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
};

/** The renderer, in a WebView. Each render sends all props across again, so keep them steady. */
export const VideoStage = memo(function VideoStage(props) {
  return <WebViewStage {...props} dom={WEB_VIEW} />;
});

/** All that a video needs is in the app already. */
export function prepareForOffline() {}

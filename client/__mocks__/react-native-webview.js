import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/**
 * Runs no page. Its `scripts` prop lists what the app has injected. As on Android, `reload` cannot
 * bring back a view whose renderer is gone.
 */
export function WebView({ ref, nativeConfig, ...props }) {
  const [scripts] = useState([]);
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => scripts.push(script),
    reload() {},
  }));
  const native = { newSource: props.source, ...nativeConfig?.props };
  return <View testID="web-view" scripts={scripts} {...props} {...native} />;
}

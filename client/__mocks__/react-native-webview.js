import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Runs no page. Its `scripts` prop lists what the app has injected. */
export function WebView({ ref, ...props }) {
  const [scripts] = useState([]);
  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => scripts.push(script) }));
  return <View testID="web-view" scripts={scripts} {...props} />;
}

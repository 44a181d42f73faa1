import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from './types';

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      textZoom={100}
      dataDetectorTypes={['none']}
      // The library hands an address outside this list to the browser, so all pass and the handler refuses them.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}

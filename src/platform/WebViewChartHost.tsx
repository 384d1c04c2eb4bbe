import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ChartHostProps } from '@/services/chartHost';

// The system opens any URL outside the whitelist, so every URL must reach `onShouldStartLoadWithRequest`.
const ORIGIN_WHITELIST = ['*'];

/** iOS asks before it loads the inline HTML too, and reports it under this URL. */
const INLINE_HTML_URL = 'about:blank';

export function WebViewChartHost({ ref, html, onMessage, onTerminate }: ChartHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }), []);

  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      style={styles.webView}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_HTML_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      // On Android, this stops an enclosing ScrollView from intercepting the page's touches.
      nestedScrollEnabled
      // The page handles pinch and pan itself.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
    />
  );
}

const styles = StyleSheet.create({
  // The default is white, which flashes in the dark theme while the page loads.
  webView: { backgroundColor: 'transparent' },
});

import { useImperativeHandle, useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import type { ChartHostProps } from '../src/services/chartHost';

/** Defines the bridge that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>`;

const IFRAME_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** Hosts the chart page in the browser preview. */
export function IframeChartHost({ ref, html, onMessage }: ChartHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*') }),
    [],
  );

  // The page can post its first message before a passive effect runs.
  useLayoutEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === iframeRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Chart"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={IFRAME_STYLE}
    />
  );
}

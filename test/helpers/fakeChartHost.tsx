import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A PNG of one pixel. */
export const FAKE_CHART_DATA_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/**
 * Returns a `ChartHost` service that records the app's messages. With `isResponsive`, it answers as the page does:
 * `ready` after mounting, `drawn` after the last chunk of samples, and `image` after `exportImage`.
 */
export function createFakeChartHost({ isResponsive = true } = {}) {
  const messages = [];
  let hostProps = null;
  let mountCount = 0;

  function respond(message) {
    if (isResponsive) void Promise.resolve().then(() => hostProps?.onMessage(JSON.stringify(message)));
  }

  function receiveMessage(json) {
    const message = JSON.parse(json);
    messages.push(message);
    if (message.type === 'appendSamples' && message.isLast) respond({ type: 'drawn', panes: [] });
    if (message.type === 'exportImage') {
      respond({ type: 'image', image: { dataUrl: FAKE_CHART_DATA_URL, width: 358, height: 300 } });
    }
  }

  function ChartHost({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: receiveMessage }), []);
    useEffect(() => {
      hostProps = props;
      return () => {
        if (hostProps === props) hostProps = null;
      };
    });
    useEffect(() => {
      mountCount += 1;
      respond({ type: 'ready' });
    }, []);
    return <View testID="chart-host" />;
  }

  return {
    ChartHost,
    /** Every message from the app, parsed, oldest first. */
    messages,
    getMessages: (type) => messages.filter((message) => message.type === type),
    getLastMessage: (type) => messages.findLast((message) => message.type === type),
    getMountCount: () => mountCount,
    sendPageMessage: (message) => act(async () => hostProps.onMessage(JSON.stringify(message))),
    terminateProcess: () => act(async () => hostProps.onTerminate()),
  };
}

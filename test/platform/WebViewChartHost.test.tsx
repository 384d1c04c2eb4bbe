import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { WebViewChartHost } from '@/platform/WebViewChartHost';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return createElement('WebView', { testID: 'web-view', ...props });
  }
  return { WebView };
});

function renderHost() {
  const props = { ref: createRef(), html: '<p>chart</p>', onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<WebViewChartHost {...props} />);
  return { ...props, webView: screen.getByTestId('web-view').props };
}

test('loads the HTML inline, with no base URL', () => {
  expect(renderHost().webView.source).toEqual({ html: '<p>chart</p>' });
});

test('whitelists every origin, so that the system opens none', () => {
  expect(renderHost().webView.originWhitelist).toEqual(['*']);
});

test('allows the load of the inline HTML, which iOS reports as about:blank', () => {
  expect(renderHost().webView.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

test.each(['https://example.invalid/', 'file:///etc/hosts', 'tel:123', 'data:text/html,page'])(
  'refuses a navigation to %s',
  (url) => {
    expect(renderHost().webView.onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);

test('posts a message to the page', () => {
  renderHost().ref.current.postMessage('{"type":"exportImage"}');

  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"exportImage"}');
});

test('passes on a message from the page', () => {
  const { webView, onMessage } = renderHost();

  webView.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])('reports %s as a termination', (eventName) => {
  const { webView, onTerminate } = renderHost();

  webView[eventName]({ nativeEvent: {} });

  expect(onTerminate).toHaveBeenCalledTimes(1);
});

test('leaves pinch and pan to the page', () => {
  expect(renderHost().webView).toMatchObject({
    nestedScrollEnabled: true,
    scrollEnabled: false,
    setBuiltInZoomControls: false,
  });
});

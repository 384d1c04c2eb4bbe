/** The entry point of the page that runs inside the WebView. `scripts/buildChartPage.ts` bundles it. */
import type { AppMessage, PageMessage } from '../messages';
import { ChartPage } from './ChartPage';
import { GestureHandler } from './gestures';

declare const ReactNativeWebView: { postMessage(message: string): void };

function sendMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const page = new ChartPage(document.body, sendMessage);
new GestureHandler(page).listen(document.documentElement);

// Messages arrive on `window` on iOS and on `document` on Android. A capturing listener on `window` receives both.
window.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => page.receiveMessage(JSON.parse(data) as AppMessage),
  {
    capture: true,
  },
);

// A canvas does not redraw its text when a font arrives later.
void Promise.allSettled([...document.fonts].map((font) => font.load())).then(() => sendMessage({ type: 'ready' }));

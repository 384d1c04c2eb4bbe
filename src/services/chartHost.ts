import type { Ref } from 'react';

export interface ChartHostHandle {
  /** Delivers `message` to the page as the data of a `message` event, on `window` or `document`. */
  postMessage(message: string): void;
}

/** Hosts a self-contained HTML page that fills the parent view. */
export interface ChartHostProps {
  ref: Ref<ChartHostHandle>;
  html: string;
  /** Receives each string that the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Reports that the page's process died. The owner remounts the host. */
  onTerminate: () => void;
}

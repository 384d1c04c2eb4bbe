import type { AppMessage, ChartConfig, ChartView } from './messages';
import { SampleSender, type SampleSource } from './sampleSender';

/** The app's side of one loaded page. It sends only what the page does not have yet. */
export class PageConnection {
  private readonly sampleSender = new SampleSender((message) => this.sendMessage(message));
  /** A gesture runs ahead of React, so sending one of these back would make the page jump. */
  private readonly viewsFromPage = new WeakSet<ChartView>();
  private sentConfigJson = '';

  constructor(private readonly postMessage: (message: string) => void) {}

  setConfig(config: ChartConfig): void {
    const configJson = JSON.stringify(config);
    if (configJson !== this.sentConfigJson) this.sendMessage({ type: 'configure', config });
    this.sentConfigJson = configJson;
  }

  setSamples(source: SampleSource): void {
    this.sampleSender.update(source);
  }

  setView(view: ChartView): void {
    if (!this.viewsFromPage.delete(view)) this.sendMessage({ type: 'setView', view });
  }

  receiveView(view: ChartView): void {
    this.viewsFromPage.add(view);
  }

  requestImage(): void {
    this.sendMessage({ type: 'exportImage' });
  }

  close(): void {
    this.sampleSender.reset();
  }

  private sendMessage(message: AppMessage): void {
    this.postMessage(JSON.stringify(message));
  }
}

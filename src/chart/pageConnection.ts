import type { AppMessage, ChartConfig, ChartImage, ChartView } from './messages';
import { SampleSender, type SampleSource } from './sampleSender';

const EXPORT_TIMEOUT_MS = 10_000;

/** The app's side of one loaded page. It sends only what the page does not have yet. */
export class PageConnection {
  private readonly sampleSender = new SampleSender((message) => this.sendMessage(message));
  /** A gesture runs ahead of React, so sending one of these back would make the page jump. */
  private readonly viewsFromPage = new WeakSet<ChartView>();
  private sentConfigJson = '';
  private readonly imageRequests: { resolve: (image: ChartImage) => void; reject: (error: Error) => void }[] = [];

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

  exportImage(): Promise<ChartImage> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return new Promise<ChartImage>((resolve, reject) => {
      this.imageRequests.push({ resolve, reject });
      timer = setTimeout(() => this.rejectImageRequests(`no image after ${EXPORT_TIMEOUT_MS} ms`), EXPORT_TIMEOUT_MS);
      this.sendMessage({ type: 'exportImage' });
    }).finally(() => clearTimeout(timer));
  }

  receiveImage(image: ChartImage): void {
    this.imageRequests.shift()?.resolve(image);
  }

  close(): void {
    this.sampleSender.reset();
    this.rejectImageRequests('the page closed');
  }

  private rejectImageRequests(reason: string): void {
    for (const { reject } of this.imageRequests.splice(0)) reject(new Error(`chart image export failed: ${reason}`));
  }

  private sendMessage(message: AppMessage): void {
    this.postMessage(JSON.stringify(message));
  }
}

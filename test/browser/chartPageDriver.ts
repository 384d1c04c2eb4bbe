import type { Page } from '@playwright/test';

import { classifyChannels } from '../../src/chart/channelSelection';
import { createChartConfig, type ChartContent } from '../../src/chart/chartConfig';
import { CHART_PAGE_HTML } from '../../src/chart/chartPageHtml.generated';
import { createChartSeries } from '../../src/chart/chartSeries';
import type { AppMessage, PageMessage } from '../../src/chart/messages';
import { SampleSender } from '../../src/chart/sampleSender';
import type { Theme } from '../../src/ui/theme';

/** The theme module imports React Native, which Node cannot load. Pure colours also make pixels easy to identify. */
export const PAGE_COLORS = {
  surface: '#FFFFFF',
  border: '#DDDDDD',
  text: '#000000',
  textSecondary: '#555555',
  danger: '#FF0000',
  success: '#008800',
  phaseA: '#0000FF',
  phaseB: '#FF8800',
  phaseC: '#AA00AA',
};

/** Drives the real chart page as the app does, with the bridge of react-native-webview replaced. */
export class ChartPageDriver {
  /** Every message from the page, oldest first. */
  readonly messages: PageMessage[] = [];
  private listener: ((message: PageMessage) => void) | null = null;
  private delivery: Promise<void> = Promise.resolve();
  private readonly sampleSender = new SampleSender((message) => this.queueMessage(message));

  constructor(readonly page: Page) {}

  /** Navigates, which Chromium also requires before it delivers emulated touches. */
  async load(): Promise<void> {
    await this.page.exposeFunction('receivePageMessage', (json: string) => {
      const message = JSON.parse(json) as PageMessage;
      this.messages.push(message);
      this.listener?.(message);
    });
    await this.page.addInitScript('window.ReactNativeWebView = { postMessage: (json) => receivePageMessage(json) }');
    await this.page.route('http://localhost/chart', (route) =>
      route.fulfill({ contentType: 'text/html', body: CHART_PAGE_HTML }),
    );
    await Promise.all([this.waitForMessage('ready'), this.page.goto('http://localhost/chart')]);
  }

  /** Configures every channel of the recording, and sends no samples. Returns the series. */
  async configure(content: Omit<ChartContent, 'series'>): Promise<ChartContent['series']> {
    const series = createChartSeries(content.recording, classifyChannels(content.recording.channels));
    const theme = { scheme: 'light', colors: PAGE_COLORS } as Theme;
    await this.sendMessage({ type: 'configure', config: createChartConfig({ ...content, series }, theme, 1) });
    return series;
  }

  /** Shows every channel of the recording, and resolves once it is drawn. */
  async show(content: Omit<ChartContent, 'series'>): Promise<void> {
    const { recording, live } = content;
    // The drawing that follows `configure` must not be taken for that of the samples.
    const series = await this.configure(content);
    const drawing = this.waitForMessage('drawn');
    this.sampleSender.update({ recording, channelIndexes: series.map(({ index }) => index), isLive: Boolean(live) });
    await drawing;
  }

  async sendMessage(message: AppMessage): Promise<void> {
    this.queueMessage(message);
    await this.waitUntilIdle();
  }

  /** Resolves after the page has handled every message and touch so far, and has drawn. */
  async waitUntilIdle(): Promise<void> {
    await this.delivery;
    await this.page.evaluate('new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))');
  }

  getLastMessage<Type extends PageMessage['type']>(type: Type): Extract<PageMessage, { type: Type }> | undefined {
    return this.messages.findLast((message): message is Extract<PageMessage, { type: Type }> => message.type === type);
  }

  private waitForMessage(type: PageMessage['type']): Promise<void> {
    return new Promise((resolve) => {
      this.listener = (message) => message.type === type && resolve();
    });
  }

  /** Evaluates the same script as react-native-webview on Android. */
  private queueMessage(message: AppMessage): void {
    const eventInit = JSON.stringify({ data: JSON.stringify(message) });
    this.delivery = this.delivery.then(() =>
      this.page.evaluate(`void document.dispatchEvent(new MessageEvent('message', ${eventInit}))`),
    );
  }
}

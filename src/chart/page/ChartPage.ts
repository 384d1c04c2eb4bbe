import { CustomChart } from 'echarts/charts';
import { init, use as registerModules, type ECharts } from 'echarts/core';
import { CanvasRenderer } from 'echarts/renderers';

import { BlockStatistics } from '../blockStatistics';
import type { AppMessage, ChartConfig, ChartView, PageMessage } from '../messages';
import { SampleBuffer } from '../sampleBuffer';
import { decodeSampleChunk } from '../sampleChunk';
import { createOption } from './createOption';
import type { GestureTarget } from './gestures';
import { createScene, type PageData, type Scene } from './scene';

registerModules([CustomChart, CanvasRenderer]);

const EXPORT_PIXEL_RATIO = 3;

/** The state of the page. It draws at most once an animation frame. */
export class ChartPage implements GestureTarget {
  private readonly chart: ECharts;
  private config: ChartConfig | null = null;
  private view: ChartView = { zoom: null, cursorTimesS: [] };
  private channelIndexes: number[] = [];
  private buffer = new SampleBuffer(0);
  /** Null from `clearSamples` until the last chunk. */
  private data: PageData | null = null;
  private isDrawScheduled = false;
  private isViewReportDue = false;

  constructor(
    private readonly container: HTMLElement,
    private readonly sendMessage: (message: PageMessage) => void,
  ) {
    this.chart = init(container);
    new ResizeObserver(() => this.scheduleDraw()).observe(container);
  }

  receiveMessage(message: AppMessage): void {
    switch (message.type) {
      case 'configure':
        this.config = message.config;
        break;
      case 'setView':
        this.view = message.view;
        break;
      case 'clearSamples':
        this.channelIndexes = message.channelIndexes;
        this.buffer = new SampleBuffer(message.channelIndexes.length);
        this.data = null;
        break;
      case 'appendSamples':
        this.buffer.append(decodeSampleChunk(message.chunk, this.channelIndexes.length));
        this.buffer.discardBefore(message.windowStartS);
        if (message.isLast) this.data = this.indexSamples();
        break;
      case 'exportImage':
        this.exportImage();
        return;
    }
    this.scheduleDraw();
  }

  getScene(): Scene | null {
    const { clientWidth: width, clientHeight: height } = this.container;
    if (!this.config || !this.data || width === 0 || height === 0) return null;
    return createScene(this.config, this.data, this.view.zoom, { width, height });
  }

  getView(): ChartView {
    return this.view;
  }

  changeView(view: ChartView): void {
    this.view = view;
    this.isViewReportDue = true;
    this.scheduleDraw();
  }

  private indexSamples(): PageData {
    const { timesS, columns } = this.buffer.getSamples();
    const entries = columns.map(
      (values, index) => [this.channelIndexes[index] ?? -1, new BlockStatistics(values)] as const,
    );
    return { timesS, channels: new Map(entries) };
  }

  private scheduleDraw(): void {
    if (this.isDrawScheduled) return;
    this.isDrawScheduled = true;
    requestAnimationFrame(() => {
      this.isDrawScheduled = false;
      if (this.isViewReportDue) this.sendMessage({ type: 'viewChanged', view: this.view });
      this.isViewReportDue = false;
      this.draw();
    });
  }

  private draw({ isForExport = false }: { isForExport?: boolean } = {}): void {
    const scene = this.getScene();
    if (!scene) return;
    this.container.style.backgroundColor = scene.config.colors.background;
    const { clientWidth, clientHeight } = this.container;
    if (clientWidth !== this.chart.getWidth() || clientHeight !== this.chart.getHeight()) this.chart.resize();
    const endsNow = !isForExport && scene.config.live?.isStale === false && this.view.zoom === null;
    this.chart.setOption(createOption(scene, this.view, endsNow));
    this.sendMessage({ type: 'drawn', panes: scene.panes.map(({ frame }) => frame) });
  }

  private exportImage(): void {
    // The latest messages may still be waiting for their animation frame, and a saved picture has no "Now".
    this.draw({ isForExport: true });
    const dataUrl = this.chart.getDataURL({
      type: 'png',
      pixelRatio: EXPORT_PIXEL_RATIO,
      backgroundColor: this.config?.colors.background,
    });
    this.sendMessage({
      type: 'image',
      image: { dataUrl, width: this.chart.getWidth(), height: this.chart.getHeight() },
    });
    this.scheduleDraw();
  }
}

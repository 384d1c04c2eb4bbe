import type { ChartImage } from './messages';

const EXPORT_TIMEOUT_MS = 10_000;

/** Requests images from one page. A request before the page's first drawing waits for it. */
export class ImageExporter {
  private readonly requests: { resolve: (image: ChartImage) => void; reject: (error: Error) => void }[] = [];
  /** Null until the first drawing. */
  private requestImage: (() => void) | null = null;

  exportImage(): Promise<ChartImage> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return new Promise<ChartImage>((resolve, reject) => {
      this.requests.push({ resolve, reject });
      timer = setTimeout(() => this.rejectRequests(`no image after ${EXPORT_TIMEOUT_MS} ms`), EXPORT_TIMEOUT_MS);
      this.requestImage?.();
    }).finally(() => clearTimeout(timer));
  }

  /** `requestImage` asks the page that has drawn for its image. */
  receiveDrawn(requestImage: () => void): void {
    const isFirstDrawing = this.requestImage === null;
    this.requestImage = requestImage;
    if (isFirstDrawing && this.requests.length > 0) requestImage();
  }

  receiveImage(image: ChartImage): void {
    for (const { resolve } of this.requests.splice(0)) resolve(image);
  }

  rejectRequests(reason: string): void {
    for (const { reject } of this.requests.splice(0)) reject(new Error(`chart image export failed: ${reason}`));
  }
}

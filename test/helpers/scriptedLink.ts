import { Emitter } from '@/domain/emitter';
import { FrameDecoder } from '@/protocol/frameDecoder';

/** A link with no device: a test reads the written frames and supplies each response's bytes. */
export function createScriptedLink() {
  const frames = new Emitter();
  const decoder = new FrameDecoder({ onFrame: (frame) => frames.emit(frame), onFrameDropped: () => {} });
  const writtenFrames: Uint8Array[] = [];
  return {
    writtenFrames,
    sendFrame: jest.fn(async (frameBytes: Uint8Array) => {
      writtenFrames.push(frameBytes);
    }),
    onFrame: (listener) => frames.subscribe(listener),
    async receive(...fragments: Uint8Array[]) {
      for (const fragment of fragments) decoder.push(fragment);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

/** Returns a promise of the rejection reason or the value, so that a test can advance time before it asserts. */
export function captureOutcome(promise: Promise<unknown>) {
  return promise.catch((error) => error);
}

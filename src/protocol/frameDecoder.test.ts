import fc from 'fast-check';

import { VECTOR_NAMES, getVector, getVectorFrame } from '../../test/helpers/protocolVectors';
import { encodeFrame } from './frame';
import { FrameDecoder } from './frameDecoder';

beforeEach(() => jest.useFakeTimers());

function createDecoder() {
  const frames = [];
  const onFrameDropped = jest.fn();
  const decoder = new FrameDecoder({ onFrame: (frame) => frames.push(frame), onFrameDropped });
  return { decoder, frames, onFrameDropped };
}

function decodeFragments(...fragments) {
  const result = createDecoder();
  for (const fragment of fragments) result.decoder.push(Uint8Array.from(fragment));
  jest.advanceTimersByTime(500);
  return result;
}

function flipBit(frameBytes, bitIndex) {
  return frameBytes.map((byte, index) => (index === bitIndex >> 3 ? byte ^ (1 << (bitIndex & 7)) : byte));
}

const vectorName = fc.constantFrom(...VECTOR_NAMES);

test.each(VECTOR_NAMES)('encodes the %s vector', (name) => {
  const { command, payload } = getVectorFrame(name);

  expect(encodeFrame(command, payload)).toEqual(getVector(name));
});

test.each(VECTOR_NAMES)('decodes the %s vector', (name) => {
  expect(decodeFragments(getVector(name)).frames).toEqual([getVectorFrame(name)]);
});

test('rejects a payload above 255 bytes', () => {
  expect(() => encodeFrame(1, new Uint8Array(256))).toThrow('payload length is 256; expected at most 255');
});

test('counts one drop for a corrupt frame whose payload contains start bytes', () => {
  const { onFrameDropped } = decodeFragments(flipBit(getVector('reversePowerStatus'), 100));

  expect(onFrameDropped).toHaveBeenCalledTimes(1);
});

test('counts each of three consecutive corrupt frames', () => {
  const corruptFrame = flipBit(getVector('reversePowerStatus'), 100);

  expect(decodeFragments(corruptFrame, corruptFrame, corruptFrame).onFrameDropped).toHaveBeenCalledTimes(3);
});

test('completes a frame whose last fragment arrives within 500 ms', () => {
  const { decoder, frames } = createDecoder();

  decoder.push(getVector('fullStatus').slice(0, 20));
  jest.advanceTimersByTime(499);
  decoder.push(getVector('fullStatus').slice(20));

  expect(frames).toEqual([getVectorFrame('fullStatus')]);
});

test('drops an incomplete frame after 500 ms', () => {
  expect(decodeFragments(getVector('fullStatus').slice(0, 20)).onFrameDropped).toHaveBeenCalledTimes(1);
});

test('cancels the expiry timer on reset', () => {
  const { decoder } = createDecoder();
  decoder.push(getVector('fullStatus').slice(0, 20));

  decoder.reset();

  expect(jest.getTimerCount()).toBe(0);
});

test('decodes the same frames under any fragmentation', () => {
  fc.assert(
    fc.property(fc.array(vectorName), fc.infiniteStream(fc.integer({ min: 1, max: 80 })), (names, sizes) => {
      const stream = names.flatMap((name) => [...getVector(name)]);
      const fragments = [];
      while (stream.length > 0) fragments.push(stream.splice(0, sizes.next().value));

      expect(decodeFragments(...fragments).frames).toEqual(names.map(getVectorFrame));
    }),
  );
});

test('recovers after noise', () => {
  const noiseByte = fc.oneof(fc.constant(0xa5), fc.nat(255));
  fc.assert(
    fc.property(fc.array(noiseByte, { maxLength: 40 }), vectorName, (noise, name) => {
      expect(decodeFragments(noise, getVector(name)).frames).toEqual([getVectorFrame(name)]);
    }),
  );
});

test('recovers after a truncated frame', () => {
  fc.assert(
    fc.property(vectorName, fc.nat(), vectorName, (truncatedName, length, name) => {
      const truncatedFrame = getVector(truncatedName).slice(0, length % getVector(truncatedName).length);

      expect(decodeFragments(truncatedFrame, getVector(name)).frames).toEqual([getVectorFrame(name)]);
    }),
  );
});

test('recovers after a flipped bit', () => {
  fc.assert(
    fc.property(vectorName, fc.nat(), vectorName, (corruptName, bitIndex, name) => {
      const corruptFrame = flipBit(getVector(corruptName), bitIndex % (8 * getVector(corruptName).length));

      expect(decodeFragments(corruptFrame, getVector(name)).frames).toEqual([getVectorFrame(name)]);
    }),
  );
});

import { createMotorRecording, sliceRecording } from '../../test/helpers/motorRecording';
import { decodeSampleChunk } from './sampleChunk';
import { SampleSender } from './sampleSender';

beforeEach(() => jest.useFakeTimers());

function createSender(channelIndexes = [0, 4]) {
  const messages = [];
  const sender = new SampleSender((message) => messages.push(message));
  const getChunks = () =>
    messages.flatMap(({ chunk }) => (chunk === undefined ? [] : decodeSampleChunk(chunk, channelIndexes.length)));
  return {
    sender,
    messages,
    getChunks,
    getSentTimes: () => getChunks().flatMap(({ timesS }) => [...timesS]),
    send: (recording, isLive = false) => sender.update({ recording, channelIndexes, isLive }),
  };
}

test('sends only the selected channels', () => {
  const { send, getChunks } = createSender([4]);
  const recording = createMotorRecording(2);

  send(recording);

  expect(getChunks()[0].columns).toEqual([recording.channels[4].values.map(Math.fround)]);
});

test('keeps missing and over-range samples', () => {
  const { send, getChunks } = createSender([0]);
  const recording = createMotorRecording(2);
  recording.channels[0].values.set([NaN, Infinity]);

  send(recording);

  expect(getChunks()[0].columns).toEqual([Float64Array.of(NaN, Infinity)]);
});

test('splits a long recording into messages below 400 kB that hold every sample once', () => {
  const { send, messages, getSentTimes } = createSender();
  const recording = createMotorRecording(40_000);

  send(recording);
  jest.runAllTimers();

  expect(Math.max(...messages.map((message) => JSON.stringify(message).length))).toBeLessThan(400_000);
  expect(getSentTimes().join()).toBe(recording.timesS.join());
});

test('yields between chunks, and marks the last', () => {
  const { send, messages } = createSender();

  send(createMotorRecording(40_000));
  expect(messages.slice(1).map(({ isLast }) => isLast)).toEqual([false]);
  jest.runAllTimers();

  expect(messages.slice(1).map(({ isLast }) => isLast)).toEqual([false, false, true]);
});

test('sends nothing for the same recording again', () => {
  const { send, messages } = createSender();
  const recording = createMotorRecording(10);
  send(recording);

  send(recording);

  expect(messages.map(({ type }) => type)).toEqual(['clearSamples', 'appendSamples']);
});

test('abandons a transfer when another recording replaces it', () => {
  const { send, messages, getSentTimes } = createSender();
  send(createMotorRecording(40_000));
  messages.length = 0;

  send(createMotorRecording(2));
  jest.runAllTimers();

  expect(getSentTimes()).toEqual([0, 0.1]);
});

test('leaves no timer after a reset', () => {
  const { sender, send } = createSender();
  send(createMotorRecording(40_000));

  sender.reset();

  expect(jest.getTimerCount()).toBe(0);
});

describe('live', () => {
  const full = createMotorRecording(7000);

  test('sends only the new samples of a rolling recording', () => {
    const { send, messages, getSentTimes } = createSender();
    send(sliceRecording(full, 0, 100), true);
    messages.length = 0;

    send(sliceRecording(full, 2, 102), true);

    expect(getSentTimes()).toEqual([10, 10.1]);
  });

  test('sends the first samples of a recording that started empty', () => {
    const { send, getSentTimes } = createSender();
    send(sliceRecording(full, 0, 0), true);

    send(sliceRecording(full, 0, 2), true);

    expect(getSentTimes()).toEqual([0, 0.1]);
  });

  test("starts the page's window at the first sample of the recording", () => {
    const { send, messages, getSentTimes } = createSender();

    send(sliceRecording(full, 500, 6501), true);

    expect([messages[1].windowStartS, getSentTimes()[0]]).toEqual([50, 50]);
  });

  test('starts again when the time origin changes', () => {
    const { send, messages } = createSender();
    send(sliceRecording(full, 0, 5), true);
    messages.length = 0;

    send({ ...sliceRecording(full, 0, 9), timeOrigin: { epochMs: 1, utcOffsetMin: 0 } }, true);

    expect(messages[0].type).toBe('clearSamples');
  });
});

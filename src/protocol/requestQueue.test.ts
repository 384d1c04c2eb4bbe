import { captureOutcome, createScriptedLink } from '../../test/helpers/scriptedLink';
import { encodeFrame } from './frame';
import { RequestQueue } from './requestQueue';
import { COMMANDS } from './wireCodes';

const READ = { command: COMMANDS.getLogging };
const START = { command: COMMANDS.control, payload: Uint8Array.of(1, 0, 0), priority: 'start' };
const STOP = { command: COMMANDS.control, payload: Uint8Array.of(3, 0, 0), priority: 'stop' };

let link;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  link = createScriptedLink();
  queue = new RequestQueue(link);
  link.onFrame((frame) => queue.handleFrame(frame));
});

const send = (request) => captureOutcome(queue.send(request));
const respond = (command, ...payload) => link.receive(encodeFrame(command, Uint8Array.from(payload)));
const getWrittenCommands = () => link.writtenFrames.map((frameBytes) => frameBytes[1]);
const getWrittenActions = () =>
  link.writtenFrames.filter((frameBytes) => frameBytes[1] === COMMANDS.control).map((frameBytes) => frameBytes[4]);

test('keeps one request in flight', async () => {
  send(READ);
  send(READ);

  await jest.advanceTimersByTimeAsync(1999);

  expect(link.writtenFrames).toHaveLength(1);
});

test('times out 2 s after the write completes', async () => {
  link.sendFrame.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500)));
  const onSettled = jest.fn();
  send(READ).then(onSettled);

  await jest.advanceTimersByTimeAsync(2499);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: 'no_response' }));
});

test('accepts a response that precedes the resolution of the write', async () => {
  link.sendFrame.mockImplementationOnce(() => new Promise(() => {}));
  const outcome = send(READ);

  await respond(COMMANDS.getLogging, 1, 42);

  expect(await outcome).toEqual(Uint8Array.of(42));
});

test('discards a late response with another request id', async () => {
  send(READ);
  const outcome = send(READ);
  await jest.advanceTimersByTimeAsync(2000);

  await respond(COMMANDS.getLogging, 1, 11);
  await respond(COMMANDS.getLogging, 2, 22);

  expect(await outcome).toEqual(Uint8Array.of(22));
});

test('rejects a refused request with its reason', async () => {
  const outcome = send(START);

  await respond(COMMANDS.refusal, 1, COMMANDS.control, 5);

  expect(await outcome).toMatchObject({ code: 'refused', reason: 'blocked' });
});

test('reports a failed write as an unknown outcome', async () => {
  link.sendFrame.mockRejectedValueOnce(new Error('GATT failure'));

  expect(await send(START)).toMatchObject({ code: 'no_response' });
});

test('never resends a command that has no response', async () => {
  send(START);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getWrittenActions()).toEqual([1]);
});

test('writes Stop while another request is in flight', () => {
  send(READ);

  send(STOP);

  expect(getWrittenCommands()).toEqual([COMMANDS.getLogging, COMMANDS.control]);
});

test('discards an unsent Start when Stop is sent', async () => {
  send(READ);
  send(START);

  send(STOP);
  await respond(COMMANDS.getLogging, 1);
  await respond(COMMANDS.control, 3);

  expect(getWrittenActions()).toEqual([3]);
});

test('writes Start before queued reads', async () => {
  send(READ);
  send(READ);
  send(START);

  await respond(COMMANDS.getLogging, 1);

  expect(getWrittenCommands()).toEqual([COMMANDS.getLogging, COMMANDS.control]);
});

test('discards a Start that is unsent after 1 s', async () => {
  send(READ);
  const outcome = send(START);

  await jest.advanceTimersByTimeAsync(5000);

  expect(await outcome).toMatchObject({ code: 'not_sent' });
  expect(getWrittenActions()).toEqual([]);
});

test('discards an expired Start whose timer has not fired', async () => {
  send(READ);
  send(START);
  jest.spyOn(performance, 'now').mockReturnValueOnce(performance.now() + 1001);

  await respond(COMMANDS.getLogging, 1);

  expect(getWrittenActions()).toEqual([]);
});

test('distinguishes written from unsent requests when the link drops', async () => {
  const outcomes = [send(READ), send(START)];

  queue.rejectAllRequests();

  expect(await Promise.all(outcomes)).toMatchObject([{ code: 'no_response' }, { code: 'not_sent' }]);
});

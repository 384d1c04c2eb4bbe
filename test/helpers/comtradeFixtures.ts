import { readComtrade } from '@/formats/comtrade/readComtrade';

export function encodeText(text) {
  return new Uint8Array(Buffer.from(text));
}

/** Returns the text of a CFG with one analog channel and two samples, except where `overrides` differ. */
export function createCfg(overrides = {}) {
  const {
    station = 'Station,Relay,1999',
    analog = ['1,IA,A,,A,1,0,0,-32767,32767,1,1,P'],
    status = [],
    counts = `${analog.length + status.length},${analog.length}A,${status.length}D`,
    frequency = '50',
    rates = ['1000,2'],
    rateCount = rates.length,
    start = '03/02/2024,10:20:30.000000',
    trigger = start,
    format = 'ASCII',
    trailer = ['1'],
    lineEnding = '\r\n',
  } = overrides;
  const lines = [station, counts, ...analog, ...status, frequency, rateCount, ...rates, start, trigger, format];
  return [...lines, ...trailer, ''].join(lineEnding);
}

/** Returns an ASCII DAT of rows of [timestamp, ...values]. */
export function createAsciiDat(rows) {
  return rows.map((row, index) => `${[index + 1, ...row].join(',')}\r\n`).join('');
}

/** Returns a binary DAT of rows of [timestamp, ...values], each followed by `statusSizeBytes` of set bits. */
export function createBinaryDat(rows, ValueArray = Int16Array, statusSizeBytes = 0) {
  const parts = rows.flatMap(([timestamp, ...values], index) => [
    Uint32Array.of(index + 1, timestamp),
    ValueArray.from(values),
    new Uint8Array(statusSizeBytes).fill(0xff),
  ]);
  return new Uint8Array(Buffer.concat(parts.map((part) => new Uint8Array(part.buffer))));
}

/** `cfg` is text, bytes or overrides for `createCfg`; `dat` is text or bytes. */
export function readRecord(cfg = {}, dat = '1,0,10\r\n2,1000,20\r\n', options = {}) {
  const toBytes = (content) => (typeof content === 'string' ? encodeText(content) : content);
  const isOverrides = typeof cfg === 'object' && !ArrayBuffer.isView(cfg);
  return readComtrade({ cfg: toBytes(isOverrides ? createCfg(cfg) : cfg), dat: toBytes(dat) }, options);
}

export async function readRecording(cfg, dat) {
  return (await readRecord(cfg, dat)).recording;
}

export async function readValues(cfg, dat) {
  return Array.from((await readRecording(cfg, dat)).channels[0].values);
}

export async function readTimes(cfg, dat) {
  return Array.from((await readRecording(cfg, dat)).timesS);
}

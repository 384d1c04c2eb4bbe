import { serializeFile } from '../../src/formats/serializeFile';
import { GRAPH_CONTENT, STATUS_CONTENT } from './fileContents';

export const CRUSHER = { name: 'Crusher drive', type: 'protection', serial: 'MP-2002', firmware: '1.8.0' };

export const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 1, 2, 3);

export function createStatusContent(statusOverrides = {}) {
  return { ...STATUS_CONTENT, status: { ...STATUS_CONTENT.status, ...statusOverrides } };
}

export function createGraphContent(recordingOverrides = {}) {
  return { kind: 'graph', recording: { ...GRAPH_CONTENT.recording, trip: null, ...recordingOverrides } };
}

/** Returns the bytes of each file by its file name. A value is parsed content, text or bytes. */
export async function serializeSamples(samplesByFileName) {
  const files = [];
  for (const [fileName, sample] of Object.entries(samplesByFileName)) {
    const bytes = sample.kind ? await serializeFile(sample) : Uint8Array.from(Buffer.from(sample));
    files.push({ fileName, bytes });
  }
  return files;
}

export async function createPickedFiles(samplesByFileName) {
  const files = await serializeSamples(samplesByFileName);
  return files.map(({ fileName, bytes }) => ({ fileName, sizeBytes: bytes.length, read: async () => bytes }));
}

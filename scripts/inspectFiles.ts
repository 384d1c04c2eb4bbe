// Prints one JSON line for each file, read with the app's import code. Exits 1 if any file has an error.
import { existsSync, readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { analyzeRecording } from '@/domain/findings/analyzeRecording';
import { OVER_RANGE } from '@/domain/measurement';
import type { Channel, Recording } from '@/domain/recording';
import type { ImportResult } from '@/formats/fileParts';
import { readImportedFiles } from '@/formats/readImportedFiles';
import type { PickedFile } from '@/services/files';

/** Returns the .dat beside a .cfg, in any letter case; nothing for another file. */
function findImpliedPaths(path: string): string[] {
  if (!/\.cfg$/i.test(path) || !existsSync(path)) return [];
  const datPath = path.replace(/cfg$/i, 'dat').toLowerCase();
  const siblingPaths = readdirSync(dirname(path)).map((name) => join(dirname(path), name));
  return siblingPaths.filter((siblingPath) => siblingPath.toLowerCase() === datPath);
}

function createPickedFile(path: string): PickedFile {
  // Reading a missing file fails, which gives it an error line.
  return { fileName: path, sizeBytes: existsSync(path) ? statSync(path).size : 0, read: () => readFile(path) };
}

function summarizeChannel({ name, unit, values }: Channel): object {
  let min: number | null = null;
  let max: number | null = null;
  for (const value of values) {
    if (!Number.isFinite(value)) continue;
    if (min === null || value < min) min = value;
    if (max === null || value > max) max = value;
  }
  return { name, unit, min, max };
}

function summarizeRecording(recording: Recording): object {
  const finding = analyzeRecording(recording);
  return {
    rowCount: recording.timesS.length,
    channels: recording.channels.map(summarizeChannel),
    finding: finding && { cause: finding.cause, phase: finding.phase },
  };
}

function summarizeResult(result: ImportResult): object {
  if (result.status === 'failed') return { file: result.fileName, error: result.message };
  const { fileName, content, warnings } = result;
  const { kind, ...data } = content;
  return {
    file: fileName,
    kind,
    ...(content.kind === 'graph' ? summarizeRecording(content.recording) : { data }),
    ...(warnings.length > 0 && { warnings }),
  };
}

async function inspectFiles(argumentPaths: string[]): Promise<void> {
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const paths = argumentPaths.map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  const files = [...new Set(paths.flatMap((path) => [path, ...findImpliedPaths(path)]))].map(createPickedFile);
  for await (const result of readImportedFiles(files)) {
    // JSON would turn an over-range value into null, which means "not measured".
    console.log(
      JSON.stringify(summarizeResult(result), (_key, value) => (value === OVER_RANGE ? 'over_range' : value)),
    );
    if (result.status === 'failed') process.exitCode = 1;
  }
}

if (process.argv.length > 2) {
  void inspectFiles(process.argv.slice(2));
} else {
  console.error('usage: npm run --silent inspect-files -- FILE...');
  process.exitCode = 2;
}

import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the Chromium executable named by CHROMIUM_PATH, or the one on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)))
      .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

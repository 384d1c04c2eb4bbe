import { setImmediate } from 'node:timers/promises';
import { format } from 'node:util';
import { runInThisContext } from 'node:vm';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'trace', 'warn'] as const;

/** Jest's `process` is a copy that emits no events. The main context has the real one. */
const nodeProcess: NodeJS.Process = runInThisContext('process');

/** Records console output and unhandled rejections until `stop` is called. */
export function monitorProcess() {
  const consoleLines: string[] = [];
  const rejections: string[] = [];

  const originalConsole = Object.fromEntries(CONSOLE_METHODS.map((method) => [method, console[method]]));
  for (const method of CONSOLE_METHODS) {
    console[method] = (...values) => {
      consoleLines.push(format(...values));
      originalConsole[method].apply(console, values);
    };
  }

  // Jest's listener would end the test before fast-check can report the sequence.
  const originalListeners = nodeProcess.listeners('unhandledRejection');
  nodeProcess.removeAllListeners('unhandledRejection');
  nodeProcess.on('unhandledRejection', (reason) => rejections.push(format(reason)));

  async function stop() {
    // Node reports a rejection only after the current macrotask.
    await setImmediate();
    Object.assign(console, originalConsole);
    nodeProcess.removeAllListeners('unhandledRejection');
    for (const listener of originalListeners) nodeProcess.on('unhandledRejection', listener);
  }

  return { consoleLines, rejections, stop };
}

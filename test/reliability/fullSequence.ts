import { advanceTime, injectFault, performAction, requestOperation } from './commands';

const STEP_MS = 1200;

/** Uses every operation and saves every kind of file. A driver that no longer finds a control fails it. */
export const FULL_SEQUENCE = [
  requestOperation('stop'),
  requestOperation('block', { gesture: 'double_tap' }),
  requestOperation('unblock', { gesture: 'confirm_then_cancel' }),
  requestOperation('unblock'),
  requestOperation('start_with_delay'),
  requestOperation('stop', { gesture: 'double_tap' }),
  requestOperation('start'),
  injectFault('short_circuit', 1000),
  requestOperation('reset_trip'),
  performAction('editRatedCurrent', 15),
  requestOperation('write_settings', { delayMs: 1000, gesture: 'double_tap' }),
  performAction('saveFile', 'settings'),
  performAction('saveFile', 'status'),
  performAction('openTab', 'Logging'),
  performAction('startDownload', 'recording'),
  performAction('editLoggingInterval', 5),
  requestOperation('write_logging'),
  requestOperation('start_recording', { gesture: 'double_tap' }),
  requestOperation('stop_recording'),
  performAction('startDownload', 'log'),
  performAction('saveFile', 'log'),
  performAction('openLiveGraph'),
  performAction('saveFile', 'live'),
].flatMap((command) => [command, advanceTime(STEP_MS)]);

export const FULL_SEQUENCE_RESULT = {
  requestNames: [
    ...['stop', 'block', 'authenticate', 'unblock', 'start_with_delay', 'stop', 'start', 'reset_trip'],
    ...['writeSettings', 'setLogging', 'startLogging', 'stopLogging'],
  ],
  fileCount: 5,
};

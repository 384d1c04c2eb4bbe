import type fc from 'fast-check';

import type { Driver, Operation } from './driver';
import { FAULTS, type FaultName } from './faults';
import type { Harness } from './harness';

/** Neither occurs by chance in a file or a database row. */
export const PASSWORDS = { right: 'Zq7-right-pw', wrong: 'Zq7-wrong-pw' };

export interface Model {
  isDeviceOpen: boolean;
}

export type Command = fc.AsyncCommand<Model, Harness>;

export interface ConfirmationInput {
  /** The time for which the confirmation is open before the gesture. */
  delayMs?: number;
  gesture?: 'confirm' | 'double_tap' | 'cancel' | 'confirm_then_cancel';
  password?: keyof typeof PASSWORDS;
}

type UserAction = Extract<
  keyof Driver,
  | 'openTab'
  | 'editRatedCurrent'
  | 'editLoggingInterval'
  | 'openLiveGraph'
  | 'startDownload'
  | 'cancelDownload'
  | 'saveFile'
  | 'reconnect'
>;

/** The requests that one confirmation allows. A control action allows the request of the same name. */
const ALLOWED_REQUESTS: Partial<Record<Operation, string[]>> = {
  write_settings: ['writeSettings'],
  write_logging: ['setLogging'],
  start_recording: ['setLogging', 'startLogging'],
  stop_recording: ['stopLogging'],
};

const isDeviceOpen = (model: Model) => model.isDeviceOpen;

function formatCall(functionName: string, ...values: unknown[]) {
  return `${functionName}(${values.map((value) => JSON.stringify(value)).join(', ')})`;
}

/** Connects, and cancels the attempt after `timeoutMs`. */
export function connectDevice(timeoutMs: number): Command {
  return {
    check: (model) => !model.isDeviceOpen,
    async run(model, harness) {
      await harness.driver.beginConnection();
      await harness.advanceTime(timeoutMs, () => harness.driver.isDeviceOpen());
      model.isDeviceOpen = harness.driver.isDeviceOpen();
      if (!model.isDeviceOpen) await harness.leaveDevice();
    },
    toString: () => formatCall('connectDevice', timeoutMs),
  };
}

export function leaveDevice(): Command {
  return {
    check: isDeviceOpen,
    async run(model, harness) {
      await harness.leaveDevice();
      model.isDeviceOpen = false;
    },
    toString: () => formatCall('leaveDevice'),
  };
}

export function requestOperation(operation: Operation, confirmationInput: ConfirmationInput = {}): Command {
  const { delayMs = 0, gesture = 'confirm', password = 'right' } = confirmationInput;
  return {
    check: isDeviceOpen,
    async run(_model, harness) {
      const { driver, requests } = harness;
      if (!(await driver.openConfirmation(operation))) return;
      await harness.advanceTime(delayMs);
      if (gesture === 'cancel') return driver.cancelConfirmation();

      const isPasswordRequested = driver.isPasswordRequested();
      if (!(await driver.confirm(PASSWORDS[password], gesture === 'double_tap' ? 2 : 1))) return;
      if (gesture === 'confirm_then_cancel') await driver.cancelConfirmation();

      if (isPasswordRequested) requests.recordConfirmation('authenticate');
      if (isPasswordRequested && (password === 'wrong' || gesture === 'confirm_then_cancel')) return;
      for (const requestName of ALLOWED_REQUESTS[operation] ?? [operation]) requests.recordConfirmation(requestName);
    },
    toString: () => formatCall('requestOperation', operation, confirmationInput),
  };
}

/** Performs an action that needs no confirmation. */
export function performAction<Action extends UserAction>(
  action: Action,
  ...values: Parameters<Driver[Action]>
): Command {
  return {
    check: isDeviceOpen,
    async run(_model, harness) {
      await harness.driver[action](...values);
      await harness.advanceTime(0);
    },
    toString: () => formatCall('performAction', action, ...values),
  };
}

export function advanceTime(durationMs: number): Command {
  return {
    check: () => true,
    run: (_model, harness) => harness.advanceTime(durationMs),
    toString: () => formatCall('advanceTime', durationMs),
  };
}

export function enterBackground(durationMs: number): Command {
  return {
    check: () => true,
    async run(_model, harness) {
      await harness.driver.setForeground(false);
      await harness.advanceTime(durationMs);
      await harness.driver.setForeground(true);
      harness.freshness.discardFrames();
      await harness.advanceTime(0);
    },
    toString: () => formatCall('enterBackground', durationMs),
  };
}

/** Begins a fault that lasts for `durationMs`, through the commands that follow. */
export function injectFault(faultName: FaultName, durationMs: number): Command {
  return {
    check: () => true,
    async run(_model, harness) {
      const { simulator } = harness.driver;
      const { begin, end } = FAULTS[faultName];
      await harness.driver.changeEnvironment(() => begin(simulator));
      if (end) harness.scheduleFaultEnd(durationMs, () => end(simulator));
      await harness.advanceTime(0);
    },
    toString: () => formatCall('injectFault', faultName, durationMs),
  };
}

import fc from 'fast-check';

import { CONTROL_ACTION_LABELS } from '@/domain/control';

import type { SimulatorOptions } from '../../dev/simulator/simulator';
import {
  advanceTime,
  connectDevice,
  enterBackground,
  injectFault,
  leaveDevice,
  performAction,
  requestOperation,
  type Command,
} from './commands';
import { DOWNLOAD_KINDS, SAVE_KINDS, TAB_NAMES } from './driver';
import { FAULTS } from './faults';

/** Each duration is on one side of a deadline: 1 s for a start, 2 s for a response, 3 s for a status, 5 s for the link. */
const durationMs = fc.constantFrom(30, 300, 1100, 2200, 3400, 5500, 12_000);

/** A repeated value is more likely. */
const confirmationInput = fc.record({
  delayMs: fc.constantFrom(0, 0, 0, 1100, 3400),
  gesture: fc.constantFrom('confirm', 'confirm', 'double_tap', 'double_tap', 'cancel', 'confirm_then_cancel'),
  password: fc.constantFrom('right', 'right', 'right', 'wrong'),
});

/** Follows each command with a pause that can end before, during or after its request. */
function appendPause(commandArbitrary: fc.Arbitrary<Command>) {
  return fc.tuple(commandArbitrary, fc.constantFrom(0, 60, 600, 1500)).map(([command, pauseMs]) => ({
    check: command.check,
    async run(model, harness) {
      await command.run(model, harness);
      await harness.advanceTime(pauseMs);
    },
    toString: () => `${command}, ${advanceTime(pauseMs)}`,
  }));
}

function createOperationArbitrary(operations: string[]) {
  return fc.tuple(fc.constantFrom(...operations), confirmationInput).map((values) => requestOperation(...values));
}

const userAction = fc.oneof(
  fc.constantFrom(...TAB_NAMES).map((tabName) => performAction('openTab', tabName)),
  fc.constantFrom(...DOWNLOAD_KINDS).map((kind) => performAction('startDownload', kind)),
  fc.constantFrom(...SAVE_KINDS).map((kind) => performAction('saveFile', kind)),
  fc.integer({ min: 12, max: 16 }).map((currentA) => performAction('editRatedCurrent', currentA)),
  fc.integer({ min: 1, max: 60 }).map((intervalS) => performAction('editLoggingInterval', intervalS)),
  fc.constantFrom('openLiveGraph', 'cancelDownload').map((action) => performAction(action)),
);

const fault = fc.tuple(fc.constantFrom(...Object.keys(FAULTS)), durationMs).map((values) => injectFault(...values));

const command = fc.oneof(
  { weight: 12, arbitrary: createOperationArbitrary(Object.keys(CONTROL_ACTION_LABELS)) },
  {
    weight: 5,
    arbitrary: createOperationArbitrary(['write_settings', 'write_logging', 'start_recording', 'stop_recording']),
  },
  { weight: 10, arbitrary: userAction },
  { weight: 7, arbitrary: fault },
  { weight: 3, arbitrary: durationMs.map(advanceTime) },
  { weight: 2, arbitrary: durationMs.map(enterBackground) },
  { weight: 2, arbitrary: fc.constant(performAction('reconnect')) },
  { weight: 1, arbitrary: fc.constant(leaveDevice()) },
  { weight: 10, arbitrary: durationMs.map(connectDevice) },
);

const simulatorOptions = fc.record({
  seed: fc.nat(),
  preset: fc.constantFrom('typical', 'slow', 'fast'),
  device: fc.record({
    initialState: fc.constantFrom('stopped', 'running', 'blocked', 'tripped'),
    commandsRequirePassword: fc.boolean(),
  }),
});

/** Returns the property that `run` resolves for any simulator and any sequence of up to `maxCommands` commands. */
export function createSequenceProperty(
  run: (options: SimulatorOptions, commands: Iterable<Command>) => Promise<unknown>,
  maxCommands = 50,
) {
  const commands = fc.commands([appendPause(command)], { maxCommands, size: 'max' });
  return fc.asyncProperty(simulatorOptions, commands, async (...values) => void (await run(...values)));
}

import assert from 'node:assert/strict';

import type { ReceivedRequest, SimulatedDevice } from '../../dev/simulator/simulatedDevice';

const READ_REQUESTS = ['getStatus', 'getLogging', 'readRecords', 'cancelRead', 'setLive'];
const START_REQUESTS = ['start', 'start_with_delay', 'unblock', 'reset_trip'];
const STOP_REQUESTS = ['stop', 'block'];

interface Confirmation {
  requestName: string;
  /** The order in which the user confirmed. */
  index: number;
}

/** Matches each request that changes the device with one confirmation by the user. */
export class RequestMonitor {
  /** The control action, or else the command, of each confirmed request that reached the device. */
  readonly receivedNames: string[] = [];

  private readonly violations: string[] = [];
  private unusedConfirmations: Confirmation[] = [];
  private confirmationCount = 0;
  private lastReceivedStopIndex = -1;
  private sessionSerial: string | null = null;

  constructor(private readonly device: SimulatedDevice) {
    device.requestReceived.subscribe((request) => this.handleRequest(request));
    device.connectionAccepted.subscribe(() => (this.unusedConfirmations = []));
  }

  /** Allows `requestName` to reach the device once, on the current connection. */
  recordConfirmation(requestName: string) {
    this.unusedConfirmations.push({ requestName, index: this.confirmationCount++ });
  }

  recordSessionEnd() {
    this.sessionSerial = null;
  }

  assertNoViolation() {
    assert.deepEqual(this.violations, []);
  }

  private handleRequest({ command, action }: ReceivedRequest) {
    const requestName = action ?? command;
    // GET_INFO is how the app detects another serial number.
    if (requestName === 'getInfo') return;
    const { serial } = this.device.config;
    this.sessionSerial ??= serial;
    if (serial !== this.sessionSerial) {
      this.violations.push(`${requestName} reached serial ${serial}; expected ${this.sessionSerial}`);
    }
    if (!READ_REQUESTS.includes(requestName)) this.consumeConfirmation(requestName);
  }

  private consumeConfirmation(requestName: string) {
    const confirmation = this.unusedConfirmations.findLast((candidate) => candidate.requestName === requestName);
    if (confirmation === undefined) {
      this.violations.push(`${requestName} reached the device unconfirmed, or twice`);
      return;
    }
    this.unusedConfirmations = this.unusedConfirmations.filter((candidate) => candidate !== confirmation);
    this.receivedNames.push(requestName);
    if (STOP_REQUESTS.includes(requestName)) {
      this.lastReceivedStopIndex = Math.max(this.lastReceivedStopIndex, confirmation.index);
    } else if (START_REQUESTS.includes(requestName) && confirmation.index < this.lastReceivedStopIndex) {
      this.violations.push(`${requestName} reached the device after a later Stop or Block`);
    }
  }
}

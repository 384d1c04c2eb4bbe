import type { MotorFault } from '../../dev/simulator/motorModel';
import type { RequestCommand } from '../../dev/simulator/refusal';
import type { Simulator } from '../../dev/simulator/simulator';

interface Fault {
  begin: (simulator: Simulator) => void;
  /** Omitted for a fault that ends by itself. */
  end?: (simulator: Simulator) => void;
}

function createLinkFault(property: 'lossRate' | 'corruptionRate' | 'writeDelayMs', value: number): Fault {
  return { begin: ({ faults }) => (faults[property] = value), end: ({ faults }) => (faults[property] = 0) };
}

function createLostResponse(command: RequestCommand): Fault {
  return { begin: ({ faults }) => faults.loseNextResponse(command) };
}

function createMotorFault(fault: MotorFault): Fault {
  return { begin: ({ device }) => device.setFault(fault), end: ({ device }) => device.setFault(null) };
}

function swapDevice({ device, link }: Simulator, serial: string) {
  link.dropConnection();
  device.setSerial(serial);
}

export const SERIAL = '240117';

export const FAULTS = {
  frame_loss: createLinkFault('lossRate', 0.3),
  total_frame_loss: createLinkFault('lossRate', 1),
  corruption: createLinkFault('corruptionRate', 0.3),
  total_corruption: createLinkFault('corruptionRate', 1),
  short_write_delay: createLinkFault('writeDelayMs', 400),
  long_write_delay: createLinkFault('writeDelayMs', 2500),
  late_responses: { begin: ({ faults }) => faults.delayResponses(3500) },
  lost_control_request: { begin: ({ faults }) => faults.loseNextRequest('control') },
  lost_control_response: createLostResponse('control'),
  lost_status_response: createLostResponse('getStatus'),
  lost_password_response: createLostResponse('authenticate'),
  lost_settings_response: createLostResponse('writeSettings'),
  lost_logging_response: createLostResponse('startLogging'),
  lost_live_response: createLostResponse('setLive'),
  dropped_connection: { begin: ({ link }) => link.dropConnection() },
  out_of_range: { begin: ({ device }) => device.setInRange(false), end: ({ device }) => device.setInRange(true) },
  power_off: { begin: ({ device }) => device.setPowered(false), end: ({ device }) => device.setPowered(true) },
  bluetooth_off: { begin: ({ adapter }) => adapter.setState('off'), end: ({ adapter }) => adapter.setState('on') },
  serial_swap: {
    begin: (simulator) => swapDevice(simulator, '999999'),
    end: (simulator) => swapDevice(simulator, SERIAL),
  },
  jam: createMotorFault('jam'),
  phase_loss: createMotorFault('phase_loss'),
  short_circuit: createMotorFault('short_circuit'),
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

import type { ReportedEnum } from './enumValue';

export const REFUSAL_REASON_LABELS = {
  unknown_command: 'The device does not support this command',
  invalid_value: 'The device rejected the value',
  password_required: 'The device needs the password',
  wrong_password: 'Wrong password',
  blocked: 'The device is blocked',
  tripped: 'The device has tripped',
  fault_still_present: 'The fault is still present',
  cooling_down: 'The motor is cooling down',
  local_control_only: 'The device is set to local control only',
  recording: 'The device is recording',
  no_such_record: 'The device no longer has this record',
  not_in_this_state: 'The device does not accept this in its present state. Check its state, then try again',
} as const;

export type RefusalReason = ReportedEnum<keyof typeof REFUSAL_REASON_LABELS>;

export type DeviceErrorCode =
  /** The device refused the request; `reason` says why. */
  | 'refused'
  /** The request was written and no response arrived: the device may or may not have executed it. */
  | 'no_response'
  /** The request was never written, so the device did not execute it. */
  | 'not_sent'
  /** The response does not match the protocol. */
  | 'invalid_response'
  /** The caller aborted the operation. */
  | 'cancelled';

/** The failure of a request to a device. */
export class DeviceError extends Error {
  override readonly name = 'DeviceError';

  constructor(
    readonly code: DeviceErrorCode,
    message: string,
    readonly reason: RefusalReason | null = null,
  ) {
    super(message);
  }
}

export function isDeviceError(error: unknown, code: DeviceErrorCode): error is DeviceError {
  return error instanceof DeviceError && error.code === code;
}

import { DeviceError, REFUSAL_REASON_LABELS } from '@/domain/deviceError';
import { getEnumLabel } from '@/domain/enumValue';

/** Returns the cause of a failed device request, in the user's words. */
export function describeDeviceError(error: unknown): string {
  if (!(error instanceof DeviceError)) return `Unexpected error: ${String(error)}`;
  switch (error.code) {
    case 'refused':
      return error.reason === null ? 'The device refused.' : `${getEnumLabel(REFUSAL_REASON_LABELS, error.reason)}.`;
    case 'no_response':
      return 'The device did not answer. Move closer and try again.';
    case 'not_sent':
      return 'Nothing was sent to the device. Check the link and try again.';
    case 'invalid_response':
      return 'The device sent data that this app cannot read.';
    case 'cancelled':
      return 'Cancelled.';
  }
}

import { LinkError, type LinkErrorCode } from '@/domain/linkError';

const DEFAULT_CAUSE = 'Bluetooth reported an error. Move closer and try again, or turn Bluetooth off and on.';

const CAUSES: Partial<Record<LinkErrorCode, string>> = {
  bluetooth_off: 'Bluetooth is off. Turn it on and try again.',
  permission_denied: 'The app is not allowed to use Bluetooth. Allow it in Settings.',
  unsupported: 'This phone has no Bluetooth Low Energy.',
  location_off: 'Location services are off. Turn them on and try again.',
  timeout: 'It may be out of range, switched off, or connected to another phone. Move closer and try again.',
  incompatible_device: 'It is not a device that this app supports.',
  no_response: 'It accepted the connection but did not answer. It may be another kind of device.',
  disconnected: 'The link dropped while connecting. Move closer and try again.',
};

/** Returns the likely cause of a failed connection, in the user's words. */
export function describeConnectionFailure(error: unknown): string {
  return (error instanceof LinkError ? CAUSES[error.code] : undefined) ?? DEFAULT_CAUSE;
}

export type LinkErrorCode =
  | 'bluetooth_off'
  | 'permission_denied'
  | 'unsupported'
  | 'location_off'
  /** The peripheral did not accept a connection in time. */
  | 'timeout'
  /** The peripheral has none of the known serial services. */
  | 'incompatible_device'
  /** The link is up, but the device sends no valid frame. */
  | 'no_response'
  /** After a reconnect, the device reports another serial number. */
  | 'different_device'
  /** The link dropped, or was down when the operation started. */
  | 'disconnected'
  /** The caller aborted the operation. */
  | 'cancelled'
  /** Any other failure of the Bluetooth stack. */
  | 'failed';

/** The failure of a scan, a connection or a write. */
export class LinkError extends Error {
  override readonly name = 'LinkError';

  constructor(
    readonly code: LinkErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

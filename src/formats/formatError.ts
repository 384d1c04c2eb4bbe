/** A file that cannot be read. `message` names the cause and is shown to the user. */
export class FormatError extends Error {
  override readonly name = 'FormatError';
}

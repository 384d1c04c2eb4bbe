import type { COMMANDS, REASON_CODES } from '@/protocol/wireCodes';

export type ReasonName = keyof typeof REASON_CODES;

/** The commands that the app sends. */
export type RequestCommand = Exclude<keyof typeof COMMANDS, 'records' | 'liveSamples' | 'refusal'>;

/** Thrown inside the simulated device; the protocol server turns it into a refusal frame. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(readonly reason: ReasonName) {
    super(`the device refuses the request with reason ${reason}`);
  }
}

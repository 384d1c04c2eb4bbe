import type { ControlCommand } from '@/domain/control';
import type { LoggingParameters } from '@/domain/logging';
import type { SettingValue } from '@/domain/settings/settingRecord';

import { PayloadWriter } from './payloadWriter';
import { ACTION_CODES, LOGGING_CHANNEL_BITS, STOP_MODE_CODES } from './wireCodes';

const MAX_SETTINGS_PER_WRITE = 40;

export function encodeControlCommand(command: ControlCommand): Uint8Array {
  const delayS = command.action === 'start_with_delay' ? command.delayS : 0;
  return new PayloadWriter().writeU8(ACTION_CODES[command.action]).writeU16(delayS).toBytes();
}

export function encodeSettingValues(values: readonly SettingValue[]): Uint8Array {
  if (values.length > MAX_SETTINGS_PER_WRITE) {
    throw new RangeError(`values.length is ${values.length}; expected at most ${MAX_SETTINGS_PER_WRITE}`);
  }
  const writer = new PayloadWriter();
  for (const { code, value } of values) writer.writeU16(code).writeI32(value);
  return writer.toBytes();
}

export function encodeLoggingParameters({ intervalS, channels, stopMode }: LoggingParameters): Uint8Array {
  const channelMask = channels.reduce((mask, channel) => mask | (1 << LOGGING_CHANNEL_BITS[channel]), 0);
  return new PayloadWriter().writeU16(intervalS).writeU8(channelMask).writeU8(STOP_MODE_CODES[stopMode]).toBytes();
}

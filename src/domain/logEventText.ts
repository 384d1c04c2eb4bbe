import { CONTROL_ACTION_LABELS } from './control';
import type { DeviceType } from './device';
import { getEnumLabel, isUnknownEnumValue } from './enumValue';
import { POWER_CHANGE_LABELS, type LogEventDetail, type LogEventKind } from './logEvent';
import { identifySetting } from './settings/settingParam';
import { TRIP_CAUSE_LABELS } from './tripCause';

export const LOG_EVENT_KIND_LABELS: Readonly<Record<LogEventKind, string>> = {
  trip: 'Trip',
  command: 'Command',
  setting: 'Setting change',
  power: 'Power',
};

/** Returns the title of `event`, such as "Trip: phase loss", "Start command" or "Rated current changed". */
export function describeEvent(event: LogEventDetail, deviceType: DeviceType): string {
  switch (event.kind) {
    case 'trip':
      return `Trip: ${getEnumLabel(TRIP_CAUSE_LABELS, event.cause).toLowerCase()}`;
    case 'command':
      return `${getEnumLabel(CONTROL_ACTION_LABELS, event.action)} command`;
    case 'setting':
      return `${identifySetting(deviceType, event.settingCode).name} changed`;
    case 'power': {
      const label = getEnumLabel(POWER_CHANGE_LABELS, event.change);
      return isUnknownEnumValue(event.change) ? `${label} power event` : label;
    }
    default:
      return `${getEnumLabel(LOG_EVENT_KIND_LABELS, event.kind)} event, code ${event.code}`;
  }
}

import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';

import { getEnumLabel } from '@/domain/enumValue';
import { DEVICE_STATE_LABELS, type DeviceState } from '@/domain/status';
import { Badge } from '@/ui/Badge';
import type { Tone } from '@/ui/theme';

interface StateAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const STATE_APPEARANCES: Partial<Record<DeviceState, StateAppearance>> = {
  stopped: { icon: Square, tone: 'neutral' },
  running: { icon: Play, tone: 'success' },
  blocked: { icon: Lock, tone: 'accent' },
  delayed_start: { icon: Timer, tone: 'warning' },
  tripped: { icon: ZapOff, tone: 'danger' },
};

/** `deviceState` is null while the status is stale. */
export function getStateAppearance(deviceState: DeviceState | null): StateAppearance {
  return (deviceState && STATE_APPEARANCES[deviceState]) ?? { icon: CircleQuestionMark, tone: 'neutral' };
}

export function DeviceStateBadge({ deviceState }: { deviceState: DeviceState | null }): ReactElement {
  const label = deviceState === null ? 'No data' : getEnumLabel(DEVICE_STATE_LABELS, deviceState);
  return (
    <Badge
      variant="solid"
      label={label}
      accessibilityLabel={`Device state: ${label}`}
      {...getStateAppearance(deviceState)}
    />
  );
}

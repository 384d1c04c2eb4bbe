import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import LockOpen from 'lucide-react-native/icons/lock-open';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Unplug from 'lucide-react-native/icons/unplug';

import type { ControlAction } from '@/domain/control';
import { isUnknownEnumValue } from '@/domain/enumValue';
import type { LogEvent } from '@/domain/logEvent';
import type { Tone } from '@/ui/theme';

import { getStateAppearance } from '../dashboard/DeviceStateBadge';

interface EventAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const UNKNOWN_APPEARANCE: EventAppearance = { icon: CircleQuestionMark, tone: 'neutral' };

const COMMAND_APPEARANCES: Record<ControlAction, EventAppearance> = {
  start: getStateAppearance('running'),
  start_with_delay: getStateAppearance('delayed_start'),
  stop: getStateAppearance('stopped'),
  block: getStateAppearance('blocked'),
  unblock: { icon: LockOpen, tone: 'neutral' },
  reset_trip: { icon: RotateCcw, tone: 'neutral' },
};

export function getEventAppearance(event: LogEvent): EventAppearance {
  switch (event.kind) {
    case 'trip':
      return getStateAppearance('tripped');
    case 'command':
      return isUnknownEnumValue(event.action) ? UNKNOWN_APPEARANCE : COMMAND_APPEARANCES[event.action];
    case 'setting':
      return { icon: SlidersHorizontal, tone: 'accent' };
    case 'power':
      return { icon: event.change === 'lost' ? Unplug : PlugZap, tone: 'warning' };
    default:
      return UNKNOWN_APPEARANCE;
  }
}

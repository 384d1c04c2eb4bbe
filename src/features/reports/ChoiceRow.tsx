import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import type { Tone } from '@/ui/theme';

interface ChoiceRowProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone: Tone;
  isChecked: boolean;
  isDisabled: boolean;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  onToggle: () => void;
}

/** One part that the user can include in the report. */
export function ChoiceRow({ icon, tone, isChecked, onToggle, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Icon icon={isChecked ? CircleCheck : Circle} color={isChecked ? 'accent' : 'borderStrong'} size={24} />
      }
    />
  );
}

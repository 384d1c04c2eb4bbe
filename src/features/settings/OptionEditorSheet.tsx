import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAllowedOptions, getEffectiveValue } from '@/domain/settings/validation';
import { Button } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import type { EditorSheetProps } from './editableParam';
import { formatValue } from './formatSetting';

/** Edits an enum or a bool. Choosing an option submits it. */
export function OptionEditorSheet({ param, onSubmit, onClose }: EditorSheetProps): ReactElement {
  const { name, definition } = param;
  return (
    <Sheet
      title={name}
      subtitle={`Device has ${formatValue(param, param.value)}`}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <Text color="textSecondary">{definition.help}</Text>
      <View role="radiogroup" aria-label={name}>
        <CardGroup>
          {getAllowedOptions(definition, param).map(({ value, label }) => {
            const isSelected = value === getEffectiveValue(param);
            return (
              <ListRow
                key={value}
                role="radio"
                aria-checked={isSelected}
                title={label}
                subtitle={value === definition.protectionOffValue ? 'No protection from this fault' : undefined}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'accent' : 'borderStrong'}
                    size={24}
                  />
                }
                onPress={() => onSubmit(value)}
              />
            );
          })}
        </CardGroup>
      </View>
    </Sheet>
  );
}

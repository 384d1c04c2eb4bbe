import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, TONE_ICONS } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { formatCount } from '@/ui/formatNumber';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** One line above the viewer, which opens the full text, so that a chart keeps its height. */
export function FileWarnings({ warnings }: { warnings: readonly string[] }): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const title = `${formatCount(warnings.length, 'warning')} about this file`;
  const closeSheet = (): void => setIsOpen(false);
  return (
    <View style={{ backgroundColor: colors.warningTint }}>
      <Touchable aria-label={title} onPress={() => setIsOpen(true)} style={styles.row}>
        <Icon icon={TONE_ICONS.warning} color="warning" />
        <Text variant="label" color="warning" style={styles.title}>
          {title}
        </Text>
        <Icon icon={ChevronRight} color="warning" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
          {warnings.map((warning, index) => (
            <Banner key={index} title={warning} />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  title: { flexShrink: 1 },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Finding } from '@/domain/findings/finding';
import type { TripCause } from '@/domain/tripCause';
import { TONE_ICONS } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

import { describeFinding } from './describeFinding';
import { FindingSheet } from './FindingSheet';

interface FindingCardProps {
  finding: Finding;
  /** The trip cause that the device gave, if any. */
  deviceCause: TripCause | null;
}

/** Summarizes a finding above its chart. The whole card opens the checks and the measured values. */
export function FindingCard({ finding, deviceCause }: FindingCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A compact card leaves the summary to the sheet.
  const isCompact = useIsShortWindow();
  const description = describeFinding(finding, deviceCause);
  const { tone, title, summary, deviceNote, checks } = description;
  const actionLabel = checks.length > 0 ? 'What to check' : 'Details';

  const notes = (
    <>
      {deviceNote !== null && (
        <Text variant="captionStrong" color="warning">
          {deviceNote}
        </Text>
      )}
      <View style={styles.action}>
        <Text variant="label" color="accent">
          {actionLabel}
        </Text>
        <Icon icon={ChevronRight} color="accent" size={18} />
      </View>
    </>
  );
  return (
    <>
      <Touchable
        aria-label={[`${title}.`, summary, deviceNote, actionLabel].filter(Boolean).join(' ')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Card style={isCompact && styles.compactCard}>
          <View style={styles.heading}>
            <IconTile icon={tone === 'success' ? TONE_ICONS.success : ScanSearch} tone={tone} />
            <View style={styles.titles}>
              <Text variant={isCompact ? 'bodyStrong' : 'row'}>{title}</Text>
              {isCompact && notes}
            </View>
          </View>
          {!isCompact && (
            <>
              <Text color="textSecondary">{summary}</Text>
              {notes}
            </>
          )}
        </Card>
      </Touchable>
      {isSheetOpen && <FindingSheet description={description} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  compactCard: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

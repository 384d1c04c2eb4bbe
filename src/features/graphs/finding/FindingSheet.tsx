import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { createStyles, RADII, SPACING } from '@/ui/theme';

import { ISOLATION_WARNING, type FindingDescription } from './describeFinding';
import type { EvidenceRow } from './formatEvidence';

const STEP_NUMBER_SIZE = 26;

interface FindingSheetProps {
  description: FindingDescription;
  onClose: () => void;
}

export function FindingSheet({ description, onClose }: FindingSheetProps): ReactElement {
  const { title, summary, deviceNote, checks, evidenceRows } = description;
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Close" variant="secondary" onPress={onClose} />}>
      <Text color="textSecondary">{summary}</Text>
      {deviceNote !== null && (
        <Text variant="bodyStrong" color="warning">
          {deviceNote}
        </Text>
      )}
      {checks.length > 0 && <Checklist checks={checks} />}
      {evidenceRows.length > 0 && <EvidenceTable rows={evidenceRows} />}
    </Sheet>
  );
}

function Checklist({ checks }: Pick<FindingDescription, 'checks'>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text role="heading" variant="row">
        What to check
      </Text>
      <Banner title={ISOLATION_WARNING} />
      {checks.map((check, index) => (
        <View key={check} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <Text variant="captionStrong" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.stepText}>{check}</Text>
        </View>
      ))}
    </>
  );
}

function EvidenceTable({ rows }: { rows: readonly EvidenceRow[] }): ReactElement {
  const styles = useStyles();
  const hasBefore = rows.some(({ before }) => before !== null);
  return (
    <View style={styles.table}>
      <View style={styles.headerRow}>
        <Text role="heading" variant="row" style={styles.label}>
          Measured
        </Text>
        {hasBefore &&
          ['Before', 'During'].map((heading) => (
            <Text key={heading} aria-hidden variant="caption" color="textSecondary" align="right" style={styles.value}>
              {heading}
            </Text>
          ))}
      </View>
      {rows.map(({ label, before, during }) => (
        <View
          key={label}
          accessible
          aria-label={before === null ? `${label}: ${during}` : `${label}: ${before} before, ${during} during`}
          style={styles.row}
        >
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          {before !== null && (
            <Text isTabular align="right" style={styles.value}>
              {before}
            </Text>
          )}
          <Text variant="bodyStrong" isTabular align="right" style={styles.value}>
            {during}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepNumber: {
    minWidth: STEP_NUMBER_SIZE,
    minHeight: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  stepText: { flex: 1, paddingTop: 2 },
  table: { marginTop: SPACING.xs },
  headerRow: { flexDirection: 'row', alignItems: 'baseline', paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1.3 },
  value: { flex: 1 },
}));

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeUnbalancePct } from '@/domain/measurement';
import type { StatusSnapshot } from '@/domain/status';
import { Badge } from '@/ui/Badge';
import { formatNumber, formatPercent, NOT_MEASURED_LABEL, PLACEHOLDER } from '@/ui/formatNumber';
import { Text } from '@/ui/Text';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';
import { useIsWideWindow } from '@/ui/useIsWideWindow';

import { ReadingCard } from './ReadingCard';
import type { GridCell } from './ReadingGrid';
import {
  computeLoadPct,
  computeVoltageUnbalancePct,
  CURRENT_UNBALANCE_LIMITS,
  getUnbalanceTone,
  UNBALANCE_DECIMALS,
  VOLTAGE_UNBALANCE_LIMITS,
  type Reading,
  type ReadingChannel,
} from './readings';

const PHASES = [
  { letter: 'A', color: 'phaseA', current: 'iA', voltage: 'uA', lineVoltage: 'uAB' },
  { letter: 'B', color: 'phaseB', current: 'iB', voltage: 'uB', lineVoltage: 'uBC' },
  { letter: 'C', color: 'phaseC', current: 'iC', voltage: 'uC', lineVoltage: 'uCA' },
] as const;

interface ReadingsViewProps {
  /** Null when the status is stale. */
  status: StatusSnapshot | null;
  /** The channels that keep saying "Not measured" while `status` is null. */
  unmeasuredChannels?: readonly ReadingChannel[];
  /** Gives the load percentage and the mark on the current bars. */
  ratedCurrentA: number | null;
  /** Gives the mark on the voltage bars. */
  nominalVoltageV?: number | null;
}

/** The cards of one status, for the live screen and the file viewer. The parent scrolls. */
export function ReadingsView({
  status,
  unmeasuredChannels = [],
  ratedCurrentA,
  nominalVoltageV,
}: ReadingsViewProps): ReactElement {
  function getReading(channel: ReadingChannel): Reading {
    if (status !== null) return status[channel];
    return unmeasuredChannels.includes(channel) ? null : 'stale';
  }

  const currentCells = PHASES.map(({ letter, color, current }): GridCell => ({
    label: `I${letter}`,
    reading: getReading(current),
    unit: 'A',
    phaseColor: color,
  }));
  const voltageCells = PHASES.map(({ letter, color, voltage, lineVoltage }): GridCell => {
    const lineReading = getReading(lineVoltage);
    const secondary = lineReading === null ? undefined : { label: lineVoltage.toUpperCase(), reading: lineReading };
    return { label: `U${letter}`, reading: getReading(voltage), unit: 'V', phaseColor: color, secondary };
  });
  const loadPct = status && computeLoadPct(status, ratedCurrentA);
  const loadText = loadPct !== null && (
    <Text variant="caption" color="textSecondary">{`${formatPercent(loadPct)} of rated`}</Text>
  );
  const isNarrow = useIsNarrowWindow();
  const isWide = useIsWideWindow();
  const phaseVariant = isWide ? 'display' : 'value';
  const totalVariant = isWide ? 'value' : 'valueSmall';
  const isPowerFactorMeasured = getReading('p') !== null && getReading('s') !== null;

  return (
    <View style={styles.cards}>
      <ReadingCard
        title="Current"
        cells={currentCells}
        maxVariant={phaseVariant}
        referenceValue={ratedCurrentA}
        footnote={isNarrow && loadText}
        summary={
          <>
            {!isNarrow && loadText}
            <UnbalanceBadge
              unbalancePct={status && computeUnbalancePct(status.iA, status.iB, status.iC)}
              limits={CURRENT_UNBALANCE_LIMITS}
            />
          </>
        }
      />
      <ReadingCard
        title="Voltage"
        cells={voltageCells}
        maxVariant={phaseVariant}
        referenceValue={nominalVoltageV}
        summary={
          <UnbalanceBadge
            unbalancePct={status && computeVoltageUnbalancePct(status)}
            limits={VOLTAGE_UNBALANCE_LIMITS}
          />
        }
      />
      <ReadingCard
        title="Power"
        cells={[
          { label: 'Active P', reading: getReading('p'), unit: 'kW' },
          { label: 'Reactive Q', reading: getReading('q'), unit: 'kvar' },
          { label: 'Total S', reading: getReading('s'), unit: 'kVA' },
        ]}
        maxVariant={totalVariant}
        summary={<PowerFactor value={status?.pf ?? null} isMeasured={isPowerFactorMeasured} />}
      />
      <ReadingCard
        title="Energy"
        showsTitle={false}
        cells={[
          { label: 'Active energy', reading: getReading('energyActive'), unit: 'kWh' },
          { label: 'Reactive energy', reading: getReading('energyReactive'), unit: 'kvarh' },
        ]}
        maxVariant={totalVariant}
      />
    </View>
  );
}

interface UnbalanceBadgeProps {
  unbalancePct: number | null;
  limits: typeof CURRENT_UNBALANCE_LIMITS;
}

function UnbalanceBadge({ unbalancePct, limits }: UnbalanceBadgeProps): ReactElement | null {
  if (unbalancePct === null) return null;
  const tone = getUnbalanceTone(unbalancePct, limits);
  const label = `Unbalance ${formatPercent(unbalancePct, UNBALANCE_DECIMALS)}`;
  if (tone === 'success') return <Badge label={label} tone={tone} />;
  return <Badge label={label} accessibilityLabel={`${label}, high`} tone={tone} icon={TriangleAlert} />;
}

function PowerFactor({ value, isMeasured }: { value: number | null; isMeasured: boolean }): ReactElement {
  const valueText = value === null ? PLACEHOLDER : formatNumber(value, 2);
  const text = isMeasured ? valueText : NOT_MEASURED_LABEL;
  return (
    <View accessible aria-label={`Power factor: ${text === PLACEHOLDER ? 'No data' : text}`} style={styles.powerFactor}>
      <Text variant="caption" color="textSecondary">
        {isMeasured ? 'Power factor' : 'Power factor:'}
      </Text>
      <Text variant={isMeasured ? 'row' : 'caption'} color={isMeasured ? 'text' : 'textSecondary'} isTabular>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
  powerFactor: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});

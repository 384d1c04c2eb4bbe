import { getEnumLabel, isUnknownEnumValue } from '@/domain/enumValue';
import type { Finding } from '@/domain/findings/finding';
import { TRIP_CAUSE_LABELS, type TripCause } from '@/domain/tripCause';
import type { Tone } from '@/ui/theme';

import { DEVICE_CAUSES, FAULT_CHECKS, INCONCLUSIVE_CHECKS } from './checklists';
import { getFindingText, NO_FAULT_BEFORE_TRIP } from './findingTexts';
import { formatEvidenceRows, type EvidenceRow } from './formatEvidence';

export const ISOLATION_WARNING = 'Isolate and lock out first. Stop and Block are not isolation.';

const SHORT_CIRCUIT_SUMMARY = 'A short circuit is too brief to confirm from this graph.';
const INVISIBLE_CAUSE_SUMMARY =
  'This cause does not show in RMS currents and voltages, so the graph cannot confirm it.';

/** A finding as plain text, for the card and for the service report. */
export interface FindingDescription {
  tone: Tone;
  title: string;
  /** One or two sentences with the measured values. */
  summary: string;
  /** The device's cause, when it differs from the finding and is not already the title. */
  deviceNote: string | null;
  /** Empty for a healthy recording. */
  checks: readonly string[];
  evidenceRows: EvidenceRow[];
}

function describeSamples(finding: Finding): FindingDescription {
  const evidenceRows = finding.evidence ? formatEvidenceRows(finding.evidence) : [];
  const description = { ...getFindingText(finding), deviceNote: null, evidenceRows };
  if (finding.cause === 'none') return { ...description, tone: 'success', checks: [] };
  if (finding.cause === 'inconclusive') {
    return { ...description, tone: 'warning', checks: INCONCLUSIVE_CHECKS[finding.reason] };
  }
  return { ...description, tone: 'danger', checks: FAULT_CHECKS[finding.cause] };
}

/** Describes `finding` in a technician's words. `deviceCause` is the trip cause that the device gave, if any. */
export function describeFinding(finding: Finding, deviceCause: TripCause | null): FindingDescription {
  const description = describeSamples(finding);
  if (deviceCause === null) return description;

  const known = isUnknownEnumValue(deviceCause) ? { checks: [] } : DEVICE_CAUSES[deviceCause];
  if ('finding' in known && known.finding === finding.cause) return description;
  const reported = `The device reported: ${getEnumLabel(TRIP_CAUSE_LABELS, deviceCause).toLowerCase()}`;
  const deviceChecks = 'finding' in known ? FAULT_CHECKS[known.finding] : known.checks;

  if (finding.interval) {
    return {
      ...description,
      deviceNote: `${reported}.`,
      checks: [...new Set([...description.checks, ...deviceChecks])],
    };
  }
  const checks = [...new Set([...deviceChecks, ...description.checks])];
  if ('finding' in known || isUnknownEnumValue(deviceCause)) {
    const summary = finding.cause === 'none' ? NO_FAULT_BEFORE_TRIP : description.summary;
    return { ...description, tone: 'warning', summary, deviceNote: `${reported}.`, checks };
  }
  const summary = deviceCause === 'short_circuit' ? SHORT_CIRCUIT_SUMMARY : INVISIBLE_CAUSE_SUMMARY;
  return { ...description, tone: 'warning', title: reported, summary, checks };
}

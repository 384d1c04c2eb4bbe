import type { LogEvent } from '@/domain/logEvent';
import type { Recording } from '@/domain/recording';
import { createAnalysis } from '@/features/graphs/analysis';
import type { ReportData } from '@/features/reports/reportData';
import { createReportGraph } from '@/features/reports/reportGraph';

import { GRAPH_CONTENT, LOG_CONTENT, SETTINGS_CONTENT, STATUS_CONTENT } from './fileContents';
import { createStagedRecording, FAULT_STAGES, STOPPED } from './findings/stagedRecording';

const EVENT_INTERVAL_MS = 2_220_000;

/** Returns `count` consecutive events, newest first. One in five is a trip. */
export function createEvents(count: number): LogEvent[] {
  const { at } = STATUS_CONTENT.status;
  return Array.from({ length: Math.ceil(count / LOG_CONTENT.events.length) }, () => LOG_CONTENT.events)
    .flat()
    .slice(0, count)
    .map((event, age) => ({
      ...event,
      index: count - age,
      at: { ...at, epochMs: at.epochMs - age * EVENT_INTERVAL_MS },
    }));
}

/** Returns a device's record of the loss of phase B, from 10 s to the trip at 13 s. */
export function createPhaseLossRecording(): Recording {
  const { device, timeOrigin } = GRAPH_CONTENT.recording;
  const trip = { timeS: 13, cause: 'phase_loss' } as const;
  return { ...createStagedRecording([...FAULT_STAGES.phase_loss, STOPPED], { trip }), device, timeOrigin };
}

export function createReportData(overrides: Partial<ReportData> = {}): ReportData {
  const { device, status } = STATUS_CONTENT;
  return {
    createdAt: { ...status.at, epochMs: status.at.epochMs + 86_400_000 },
    site: 'Mill Lane waterworks',
    notes: 'Replaced the fuse of phase B.',
    device,
    status: STATUS_CONTENT,
    settings: SETTINGS_CONTENT,
    log: { kind: 'log', device, events: LOG_CONTENT.events, filters: null },
    graphs: [createReportGraph(createAnalysis(createPhaseLossRecording()), null)],
    sources: null,
    ...overrides,
  };
}

import { useStore } from 'zustand';

import { getWriteDisabledReason } from '@/session/controlAvailability';
import { useSessionState } from '@/session/SessionContext';

import { useTransferStatus } from '../transfer/useTransfer';
import type { Logger } from './logger';
import { getLoggerDisabledReason, type LoggerAction } from './loggerAvailability';

/** Returns why the link or the logger disables `action`, or null when it is enabled. */
export function useLoggerDisabledReason(logger: Logger, action: LoggerAction): string | null {
  const isDownloading = useTransferStatus(logger.transfer) === 'running';
  const loggerReason = useStore(logger.store, (state) => getLoggerDisabledReason(state, action, isDownloading));
  return useSessionState(getWriteDisabledReason) ?? loggerReason;
}

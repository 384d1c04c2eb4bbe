import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useSessionState } from '@/session/SessionContext';
import { useKeepAwakeWhile } from '@/ui/useKeepAwakeWhile';

import { Transfer, type TransferState } from './transfer';

export function useTransferStatus(transfer: Transfer): TransferState['status'] {
  return useStore(transfer.store, (state) => state.status);
}

/** Returns a transfer that keeps the screen awake while it runs, and is cancelled when the caller unmounts. */
export function useTransfer(): Transfer {
  const [transfer] = useState(() => new Transfer());
  const isRunning = useTransferStatus(transfer) === 'running';
  // Once the automatic reconnects have failed, the transfer waits for the user, possibly for hours.
  const isDisconnected = useSessionState((state) => state.link === 'disconnected');
  useKeepAwakeWhile(isRunning && !isDisconnected);
  useEffect(() => () => transfer.cancel(), [transfer]);
  return transfer;
}

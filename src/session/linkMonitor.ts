import type { DeviceLink, Unsubscribe } from '@/services/deviceLink';

const SILENCE_TIMEOUT_MS = 5000;
/** This many dropped frames in a row raise the warning, and this many valid frames in a row clear it. */
const CONSECUTIVE_FRAME_COUNT = 3;

interface LinkMonitorListeners {
  onSilence: () => void;
  onCommunicationErrors: (hasErrors: boolean) => void;
}

/** Watches incoming frames for silence and for corruption, until the returned function is called. */
export function monitorLink(link: DeviceLink, { onSilence, onCommunicationErrors }: LinkMonitorListeners): Unsubscribe {
  let silenceTimer = setTimeout(onSilence, SILENCE_TIMEOUT_MS);
  let validCount = 0;
  let droppedCount = 0;

  const restartSilenceTimer = (): void => {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(onSilence, SILENCE_TIMEOUT_MS);
  };
  const unsubscribeFromFrames = link.onFrame(() => {
    restartSilenceTimer();
    droppedCount = 0;
    if (++validCount === CONSECUTIVE_FRAME_COUNT) onCommunicationErrors(false);
  });
  const unsubscribeFromDrops = link.onFrameDropped(() => {
    // A corrupt frame proves that the link is up, so Stop can still reach the device.
    restartSilenceTimer();
    validCount = 0;
    if (++droppedCount === CONSECUTIVE_FRAME_COUNT) onCommunicationErrors(true);
  });

  return () => {
    clearTimeout(silenceTimer);
    unsubscribeFromFrames();
    unsubscribeFromDrops();
  };
}

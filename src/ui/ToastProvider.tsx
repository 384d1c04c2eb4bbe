import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import type { ToastType } from './toast';

interface Slot {
  id: string;
  isInSheet: boolean;
}

interface ToastState {
  toast: ToastShowParams | null;
  activeSlotId: string | undefined;
  setSlots: (update: (slots: readonly Slot[]) => readonly Slot[]) => void;
}

export const ToastContext = createContext<ToastState | null>(null);

/** The library times a toast, and `ToastSlot` draws it. The library's own overlay would cover controls. */
const EMPTY_TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: () => null,
  error: () => null,
  info: () => null,
};

/** Sends `showSuccess`, `showError` and `showInfo` to the top sheet's `ToastSlot`, or else to the focused screen's. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastShowParams | null>(null);
  const [slots, setSlots] = useState<readonly Slot[]>([]);
  const activeSlot = slots.filter(({ isInSheet }) => isInSheet).at(-1) ?? slots.at(-1);
  return (
    <ToastContext value={{ toast, activeSlotId: activeSlot?.id, setSlots }}>
      {children}
      <Toast config={EMPTY_TOAST_CONFIG} onShow={setToast} onHide={() => setToast(null)} />
    </ToastContext>
  );
}

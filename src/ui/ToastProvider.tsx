import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import type { ToastType } from './toast';

/** The visible toast, or null. */
export const ToastContext = createContext<ToastShowParams | null>(null);

/** The library times a toast, and `ToastBar` draws it. The library's own overlay would cover footers and sheets. */
const EMPTY_TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: () => null,
  error: () => null,
  info: () => null,
};

/** Provides the toast of `showSuccess`, `showError` and `showInfo` to the top sheet, or else to the focused screen. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastShowParams | null>(null);
  return (
    <ToastContext value={toast}>
      {children}
      <Toast config={EMPTY_TOAST_CONFIG} onShow={setToast} onHide={() => setToast(null)} />
    </ToastContext>
  );
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

const VISIBILITY_TIMES_MS: Record<ToastType, number> = { success: 3000, info: 5000, error: 7000 };

function showToast(type: ToastType, title: string, message: string | undefined): void {
  // `Toast.show` cancels the previous toast's timer only after a render. Until then, that timer would hide this toast.
  Toast.hide();
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(message === undefined ? title : `${title}. ${message}`);
}

export function showSuccess(title: string, message?: string): void {
  showToast('success', title, message);
  void notificationAsync(NotificationFeedbackType.Success);
}

export function showError(title: string, message?: string): void {
  showToast('error', title, message);
  void notificationAsync(NotificationFeedbackType.Error);
}

export function showInfo(title: string, message?: string): void {
  showToast('info', title, message);
}

export function hideToast(): void {
  Toast.hide();
}

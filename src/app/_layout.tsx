export { AppRoot as default } from '@/features/startup/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/features/startup/FailureScreen';

/** Keeps the device list below a screen that a deep link opens. */
export const unstable_settings = { anchor: 'index' };

import { router } from 'expo-router';

/** Returns to the previous screen, or to the first screen after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

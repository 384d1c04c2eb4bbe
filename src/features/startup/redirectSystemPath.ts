/**
 * Follows only the link that launches the app. A later link could cover an open session with a screen that has no
 * device state and no Stop, so it brings the app to the foreground and changes no screen.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return initial ? path : null;
}

export { SettingsLayout as default } from '@/features/settings/SettingsLayout';

/** Keeps the list of groups below a comparison that the file viewer opens. */
export const unstable_settings = { anchor: 'index' };

export { SettingsGroupScreen as default } from '@/features/settings/SettingsGroupScreen';

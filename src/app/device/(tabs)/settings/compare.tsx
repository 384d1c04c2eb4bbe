export { DeviceComparisonScreen as default } from '@/features/settings/files/DeviceComparisonScreen';

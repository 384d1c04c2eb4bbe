export { DeviceLayout as default } from '@/features/dashboard/DeviceLayout';

export { DeviceReportScreen as default } from '@/features/reports/DeviceReportScreen';

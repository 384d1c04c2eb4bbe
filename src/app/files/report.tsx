export { FilesReportScreen as default } from '@/features/reports/FilesReportScreen';

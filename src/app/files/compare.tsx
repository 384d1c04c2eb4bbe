export { FileComparisonScreen as default } from '@/features/settings/files/FileComparisonScreen';

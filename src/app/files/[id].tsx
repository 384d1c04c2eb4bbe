export { FileViewerScreen as default } from '@/features/files/FileViewerScreen';

export { redirectSystemPath } from '@/features/startup/redirectSystemPath';

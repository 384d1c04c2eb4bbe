export { LoggingScreen as default } from '@/features/logging/LoggingScreen';

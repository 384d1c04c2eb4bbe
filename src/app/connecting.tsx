export { ConnectingScreen as default } from '@/features/scan/ConnectingScreen';

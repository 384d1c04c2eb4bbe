export { ControlScreen as default } from '@/features/control/ControlScreen';

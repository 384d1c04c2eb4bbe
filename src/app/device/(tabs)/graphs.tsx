export { GraphsScreen as default } from '@/features/graphs/GraphsScreen';

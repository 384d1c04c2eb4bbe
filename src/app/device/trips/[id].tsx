export { TripScreen as default } from '@/features/graphs/trips/TripScreen';

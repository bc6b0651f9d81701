export { LocationScreen as default } from '@/features/weather/location-screen';

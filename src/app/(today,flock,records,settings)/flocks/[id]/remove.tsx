export { FlockRemovalScreen as default } from '@/features/flocks/flock-removal-screen';

export { FlockListScreen as default } from '@/features/flocks/flock-list-screen';

export { BirdScreen as default } from '@/features/birds/bird-screen';

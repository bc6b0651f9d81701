export { BirdListScreen as default } from '@/features/birds/bird-list-screen';

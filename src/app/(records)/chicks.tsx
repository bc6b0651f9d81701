export { ChickListScreen as default } from '@/features/chicks/chick-list-screen';

export { YearCardScreen as default } from '@/features/year-card/year-card-screen';

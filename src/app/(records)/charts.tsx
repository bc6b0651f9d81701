export { ChartsScreen as default } from '@/features/charts/charts-screen';

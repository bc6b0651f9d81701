export { IncubationScreen as default } from '@/features/chicks/incubation-screen';

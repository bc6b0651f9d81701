export { GraduationScreen as default } from '@/features/chicks/graduation-screen';

export { VaccinationListScreen as default } from '@/features/vaccinations/vaccination-list-screen';

export { VaccinationEditorScreen as default } from '@/features/vaccinations/vaccination-editor-screen';

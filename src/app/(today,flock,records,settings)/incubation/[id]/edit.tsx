export { IncubationEditorScreen as default } from '@/features/chicks/incubation-editor-screen';

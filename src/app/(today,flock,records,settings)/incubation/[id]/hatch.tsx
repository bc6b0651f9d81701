export { HatchEditorScreen as default } from '@/features/chicks/hatch-editor-screen';

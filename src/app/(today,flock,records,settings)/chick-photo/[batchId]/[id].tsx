export { PhotoEditorScreen as default } from '@/features/chicks/photo-editor-screen';

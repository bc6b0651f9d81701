export { BatchEditorScreen as default } from '@/features/chicks/batch-editor-screen';

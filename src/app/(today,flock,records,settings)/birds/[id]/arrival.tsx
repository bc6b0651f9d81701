export { ArrivalEditorScreen as default } from '@/features/birds/arrival-editor-screen';

export { WeightEditorScreen as default } from '@/features/birds/weight-editor-screen';

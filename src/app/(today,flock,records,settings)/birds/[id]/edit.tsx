export { BirdEditorScreen as default } from '@/features/birds/bird-editor-screen';

export { BagEditorScreen as default } from '@/features/feed/bag-editor-screen';

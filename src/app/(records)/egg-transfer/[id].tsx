export { TransferEditorScreen as default } from '@/features/money/transfer-editor-screen';

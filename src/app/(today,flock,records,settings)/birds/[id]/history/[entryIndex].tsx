export { HistoryEntryEditorScreen as default } from '@/features/birds/history-entry-editor-screen';

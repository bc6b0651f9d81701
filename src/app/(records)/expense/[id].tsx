export { ExpenseEditorScreen as default } from '@/features/money/expense-editor-screen';

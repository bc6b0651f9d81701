export { BirdImportScreen as default } from '@/features/import/lazy-import-screens';

export { EggImportScreen as default } from '@/features/import/lazy-import-screens';

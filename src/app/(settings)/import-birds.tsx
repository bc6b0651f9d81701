export { BirdImportScreen as default } from '@/features/import/bird-import-screen';

export { EggImportScreen as default } from '@/features/import/egg-import-screen';

export { BatchScreen as default } from '@/features/chicks/batch-screen';

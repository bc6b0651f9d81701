export { UpgradeScreen as default } from '@/features/premium/upgrade-screen';

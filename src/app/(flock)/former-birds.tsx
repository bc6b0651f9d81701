export { FormerBirdsScreen as default } from '@/features/birds/former-birds-screen';

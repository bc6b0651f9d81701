export { HealthListScreen as default } from '@/features/health/health-list-screen';

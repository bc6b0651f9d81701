export { HealthEventEditorScreen as default } from '@/features/health/health-event-editor-screen';

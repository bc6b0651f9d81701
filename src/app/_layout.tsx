export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';
export { TabsLayout as default } from '@/features/shell/tabs-layout';

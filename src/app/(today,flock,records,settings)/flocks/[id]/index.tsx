export { FlockEditorScreen as default } from '@/features/flocks/flock-editor-screen';

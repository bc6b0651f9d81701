export { SnapshotsScreen as default } from '@/features/backup/snapshots-screen';

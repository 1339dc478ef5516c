export { SyncScreen as default } from '@/sync/screens/SyncScreen';

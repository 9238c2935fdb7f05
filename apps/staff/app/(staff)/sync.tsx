export { SyncScreen as default } from '@/src/features/shell/SyncScreen';

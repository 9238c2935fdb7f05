export { JoinScreen as default } from '@/src/features/shell/JoinScreen';

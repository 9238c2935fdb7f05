export { JoinScreen as default } from '@/src/features/accounts/JoinScreen';

export { SetupScreen as default } from '@/src/features/accounts/SetupScreen';

export { ResetScreen as default } from '@/src/features/accounts/ResetScreen';

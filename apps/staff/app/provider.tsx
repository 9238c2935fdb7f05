export { ProviderScreen as default } from '@/src/features/accounts/provider/ProviderScreen';

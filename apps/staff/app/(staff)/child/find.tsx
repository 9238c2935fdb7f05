export { FindChildScreen as default } from '@/src/features/child-page/FindChildScreen';

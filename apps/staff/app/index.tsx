export { Landing as default } from '@/src/features/frame/Landing';

export { WelcomeScreen as default } from '@/src/features/shell/WelcomeScreen';

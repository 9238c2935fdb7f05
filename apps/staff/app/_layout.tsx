export { RootLayout as default } from '@/src/features/shell/RootLayout';
export { Crash as ErrorBoundary } from '@/src/features/shell/Crash';

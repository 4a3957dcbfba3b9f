export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { AppRoot as default } from '@/features/shell/app-root';

export { RootLayout as default } from '@/components/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/components/screens/errors/CrashScreen';

export const unstable_settings = { anchor: '(app)' };

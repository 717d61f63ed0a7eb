export { RootLayout as default } from '@/components/navigation/RootLayout';

export const unstable_settings = { anchor: '(app)' };

export { SessionGate as default } from '@/components/navigation/SessionGate';

// A deep link opens above the tabs, so that Back leads to Discover.
export const unstable_settings = { anchor: '(tabs)' };

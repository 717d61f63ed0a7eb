export { LocationSettingsScreen as default } from '@/components/screens/location/LocationSettingsScreen';

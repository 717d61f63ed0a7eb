export { StoreProfileScreen as default } from '@/components/screens/storeProfile/StoreProfileScreen';

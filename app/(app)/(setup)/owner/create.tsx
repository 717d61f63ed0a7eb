export { CreateStoreScreen as default } from '@/components/screens/storeEditor/CreateStoreScreen';

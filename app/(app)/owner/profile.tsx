export { EditStoreScreen as default } from '@/components/screens/storeEditor/EditStoreScreen';

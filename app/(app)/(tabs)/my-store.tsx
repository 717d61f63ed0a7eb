export { MyStoreScreen as default } from '@/components/screens/myStore/MyStoreScreen';

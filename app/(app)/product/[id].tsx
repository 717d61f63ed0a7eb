export { ProductScreen as default } from '@/components/screens/listingDetail/ProductScreen';

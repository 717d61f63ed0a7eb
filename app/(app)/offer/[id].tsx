export { OfferScreen as default } from '@/components/screens/listingDetail/OfferScreen';

export { OffersScreen as default } from '@/components/screens/offers/OffersScreen';

export { OffersScreen as default } from '@/components/screens/catalogue/offers/OffersScreen';

export { NewOfferScreen as default } from '@/components/screens/catalogue/offers/OfferEditorScreens';

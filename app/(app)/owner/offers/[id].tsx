export { EditOfferScreen as default } from '@/components/screens/catalogue/offers/OfferEditorScreens';

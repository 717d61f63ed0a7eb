export { ImportScreen as default } from '@/components/screens/catalogue/import/ImportScreen';

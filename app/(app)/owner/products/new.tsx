export { NewProductScreen as default } from '@/components/screens/catalogue/products/ProductEditorScreens';

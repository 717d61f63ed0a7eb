export { EditProductScreen as default } from '@/components/screens/catalogue/products/ProductEditorScreens';

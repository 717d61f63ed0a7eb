export { ProductsScreen as default } from '@/components/screens/catalogue/products/ProductsScreen';

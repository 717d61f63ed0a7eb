export { AboutScreen as default } from '@/components/screens/legal/AboutScreen';

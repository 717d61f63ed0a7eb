export { NotFoundScreen as default } from '@/components/screens/errors/NotFoundScreen';

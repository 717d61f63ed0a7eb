export { RequestDetailScreen as default } from '@/components/screens/requestDetail/RequestDetailScreen';

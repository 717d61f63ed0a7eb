export { RequestsScreen as default } from '@/components/screens/requests/RequestsScreen';

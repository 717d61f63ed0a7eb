export { DiscoverScreen as default } from '@/components/screens/discover/DiscoverScreen';

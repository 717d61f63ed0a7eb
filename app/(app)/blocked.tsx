export { BlockedStoresScreen as default } from '@/components/screens/moderation/BlockedStoresScreen';

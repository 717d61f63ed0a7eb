export { FollowingScreen as default } from '@/components/screens/following/FollowingScreen';

export { ReelsScreen as default } from '@/components/screens/reels/ReelsScreen';

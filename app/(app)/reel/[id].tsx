export { ReelScreen as default } from '@/components/screens/reels/ReelScreen';

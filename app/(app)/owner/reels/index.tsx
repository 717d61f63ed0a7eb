export { OwnReelsScreen as default } from '@/components/screens/reels/owner/OwnReelsScreen';

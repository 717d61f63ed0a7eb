export { RetryReelScreen as default } from '@/components/screens/reels/owner/ReelEditorScreens';

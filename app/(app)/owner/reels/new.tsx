export { NewReelScreen as default } from '@/components/screens/reels/owner/ReelEditorScreens';

export { SavedScreen as default } from '@/components/screens/saved/SavedScreen';

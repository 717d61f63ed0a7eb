export { ActivityScreen as default } from '@/components/screens/activity/ActivityScreen';

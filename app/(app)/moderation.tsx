export { QueueScreen as default } from '@/components/screens/moderation/QueueScreen';

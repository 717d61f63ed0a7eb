export { InboxScreen as default } from '@/components/screens/inbox/InboxScreen';

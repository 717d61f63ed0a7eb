export { ReplyScreen as default } from '@/components/screens/inbox/ReplyScreen';

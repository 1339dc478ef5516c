export { InboxScreen as default } from '@/inbox/screens/InboxScreen';

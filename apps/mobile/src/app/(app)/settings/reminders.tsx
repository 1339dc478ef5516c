export { RemindersScreen as default } from '@/settings/screens/RemindersScreen';

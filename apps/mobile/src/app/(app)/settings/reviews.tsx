export { ReviewSettingsScreen as default } from '@/ratings/screens/ReviewSettingsScreen';

export { NewLeadScreen as default } from '@/leads/screens/NewLeadScreen';

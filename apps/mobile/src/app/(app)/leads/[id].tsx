export { LeadScreen as default } from '@/leads/screens/LeadScreen';

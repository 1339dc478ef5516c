export { LeadsScreen as default } from '@/leads/screens/LeadsScreen';

export { JobsScreen as default } from '@/jobs/screens/JobsScreen';

export { JobScreen as default } from '@/jobs/screens/JobScreen';

export { NewEstimateScreen as default } from '@/estimates/new/screens/NewEstimateScreen';

export { EstimatesScreen as default } from '@/estimates/list/screens/EstimatesScreen';

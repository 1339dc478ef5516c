export { EstimateDefaultsScreen as default } from '@/estimates/defaults/EstimateDefaultsScreen';

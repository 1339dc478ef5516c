export { CompareScreen as default } from '@/estimates/compare/screens/CompareScreen';

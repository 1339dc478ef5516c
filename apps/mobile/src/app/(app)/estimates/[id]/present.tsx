export { PresentScreen as default } from '@/estimates/present/screens/PresentScreen';

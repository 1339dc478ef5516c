export { TemplatesScreen as default } from '@/estimates/editor/screens/TemplatesScreen';

export { ImportScreen as default } from '@/imports/screens/ImportScreen';

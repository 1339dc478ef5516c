export { NewEntryScreen as default } from '@/pricebook/screens/NewEntryScreen';

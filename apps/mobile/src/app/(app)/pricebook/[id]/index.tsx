export { EntryScreen as default } from '@/pricebook/screens/EntryScreen';

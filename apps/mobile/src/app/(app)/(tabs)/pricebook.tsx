export { PricebookScreen as default } from '@/pricebook/screens/PricebookScreen';

export { CategoriesScreen as default } from '@/pricebook/screens/CategoriesScreen';

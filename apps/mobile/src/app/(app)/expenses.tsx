export { ExpensesScreen as default } from '@/expenses/screens/ExpensesScreen';

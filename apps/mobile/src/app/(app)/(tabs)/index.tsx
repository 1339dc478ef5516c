export { DashboardScreen as default } from '@/dashboard/screens/DashboardScreen';

export { ClientsScreen as default } from '@/clients/screens/ClientsScreen';

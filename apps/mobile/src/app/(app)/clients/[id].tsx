export { ClientScreen as default } from '@/clients/screens/ClientScreen';

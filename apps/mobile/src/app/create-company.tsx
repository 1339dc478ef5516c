export { CreateCompanyScreen as default } from '@/auth/screens/CreateCompanyScreen';

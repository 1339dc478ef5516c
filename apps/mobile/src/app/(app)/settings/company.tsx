export { CompanyProfileScreen as default } from '@/company/screens/CompanyProfileScreen';

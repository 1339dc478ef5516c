export { SignedOutLayout as default } from '@/auth/components/SignedOutLayout';

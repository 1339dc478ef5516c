export { AcceptInviteScreen as default } from '@/auth/screens/AcceptInviteScreen';

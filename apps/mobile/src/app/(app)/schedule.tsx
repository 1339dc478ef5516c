export { ScheduleScreen as default } from '@/schedule/screens/ScheduleScreen';

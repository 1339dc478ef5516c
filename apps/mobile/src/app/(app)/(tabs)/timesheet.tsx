export { TimesheetScreen as default } from '@/time/screens/TimesheetScreen';

import { endpoints } from '@crm/contract/areas/dashboard';
import { defineArea } from '../area';
import { readDashboard } from './read-dashboard';

export const area = defineArea(endpoints, { handlers: { getDashboard: readDashboard } });

import { endpoints } from '@crm/contract/areas/tasks';
import { defineArea } from '../area';

export const area = defineArea(endpoints, { handlers: {} });

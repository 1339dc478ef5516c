import { endpoints } from '@crm/contract/areas/expenses';
import { defineArea } from '../area';

export const area = defineArea(endpoints, { handlers: {} });

import { endpoints } from '@crm/contract/areas/accounting';
import { defineArea } from '../area';

export const area = defineArea(endpoints, { handlers: {} });

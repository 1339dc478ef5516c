import { endpoints } from '@crm/contract/areas/time';
import { defineArea } from '../area';

export const area = defineArea(endpoints, { handlers: {} });

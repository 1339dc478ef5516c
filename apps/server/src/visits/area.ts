import { endpoints } from '@crm/contract/areas/visits';
import { defineArea } from '../area';

export const area = defineArea(endpoints, { handlers: {} });

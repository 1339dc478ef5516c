import { endpoints } from '@crm/contract/areas/documents';
import { defineArea } from '../area';

export const area = defineArea(endpoints, { handlers: {} });

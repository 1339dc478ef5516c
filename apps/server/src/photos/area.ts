import { endpoints } from '@crm/contract/areas/photos';
import { defineArea } from '../area';

export const area = defineArea(endpoints, { handlers: {} });

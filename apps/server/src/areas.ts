import { area as accounts } from './accounts/area';
import { area as changeOrders } from './change-orders/area';
import { area as dashboard } from './dashboard/area';
import { area as estimates } from './estimates/area';
import { area as imports } from './imports/area';
import { area as invoices } from './invoices/area';
import { area as jobs } from './jobs/area';
import { area as media } from './media/area';
import { area as messages } from './messages/area';
import { area as operations } from './operations/area';
import { area as people } from './people/area';
import { area as portal } from './portal/area';
import { area as pricebook } from './pricebook/area';
import { area as ratings } from './ratings/area';
import { area as sync } from './sync/area';
import { area as team } from './team/area';

export const areas = [
  accounts,
  team,
  people,
  media,
  messages,
  pricebook,
  imports,
  estimates,
  portal,
  jobs,
  invoices,
  changeOrders,
  ratings,
  dashboard,
  operations,
  sync,
];

import { area as accounting } from './accounting/area';
import { area as accounts } from './accounts/area';
import { area as changeOrders } from './change-orders/area';
import { area as dashboard } from './dashboard/area';
import { area as documents } from './documents/area';
import { area as estimates } from './estimates/area';
import { area as expenses } from './expenses/area';
import { area as imports } from './imports/area';
import { area as invoices } from './invoices/area';
import { area as jobs } from './jobs/area';
import { area as media } from './media/area';
import { area as messages } from './messages/area';
import { area as operations } from './operations/area';
import { area as people } from './people/area';
import { area as photos } from './photos/area';
import { area as portal } from './portal/area';
import { area as pricebook } from './pricebook/area';
import { area as ratings } from './ratings/area';
import { area as sync } from './sync/area';
import { area as tasks } from './tasks/area';
import { area as team } from './team/area';
import { area as time } from './time/area';
import { area as visits } from './visits/area';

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
  visits,
  tasks,
  photos,
  documents,
  expenses,
  time,
  accounting,
  dashboard,
  operations,
  sync,
];

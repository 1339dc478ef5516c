// One company with a record of every kind, built through the API of any server.
import type { Owner } from '../company';
import type { Mailbox } from '../mailbox';
import { addCrew } from './crew';
import type { Crew } from './crew';
import { addShop } from './shop';
import type { Shop } from './shop';

/** A server with open sign-up and the sample accounting package, and the mailbox that it sends to. */
export interface Host {
  url: string;
  mailbox: Mailbox;
}

export type World = Shop & Crew;

/** Adds to whatever the owner's company already holds. */
export async function buildWorld(host: Host, owner: Owner): Promise<World> {
  const shop = await addShop(host, owner);
  return { ...shop, ...(await addCrew(shop)) };
}

/** The same company, seen from a second salesperson and field worker, who have records of their own. */
export const withAnotherCrew = async (world: World): Promise<World> => ({
  ...world,
  ...(await addCrew(world)),
});

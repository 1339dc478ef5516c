// What each reader must never be shown.
import type { Role } from '@crm/domain/permissions';
import { markers } from '@crm/testkit/world/markers';
import type { World } from '@crm/testkit/world/world';

export interface Worlds {
  own: World;
  /** Another salesperson's and field worker's records in the same company. */
  unassigned: World;
  otherCompany: World;
}

export type Reader = Role | 'client';

const idsOf = (...records: { id: string }[]) => records.map(({ id }) => id);

const workOf = ({ expense, timeEntry }: World['work'][Role]) => [
  ...idsOf(expense, timeEntry),
  ...(expense.receiptKey ? [expense.receiptKey] : []),
];

const salesOf = (world: World) => [
  ...idsOf(world.openLead, world.leadVisit, world.draft, world.sent.estimate),
  world.sent.link.token,
];

const hiddenFilesOf = ({ hiddenPhoto, hiddenDocument, pricedDocument }: World) =>
  [hiddenPhoto, hiddenDocument, pricedDocument].flatMap(({ id, key }) => [id, key]);

const crewOf = (world: World) => [
  ...[world.crewTag, world.job.token, world.estimatePhotoKey, world.shownPhoto.key],
  ...idsOf(world.lead, world.job, world.invoice, world.sentChange, world.draftChange),
  ...idsOf(world.visit, world.task, world.shownPhoto, world.shownDocument),
  ...salesOf(world),
  ...hiddenFilesOf(world),
  ...Object.values(world.work).flatMap(workOf),
];

const clientOf = ({ client, clientTag }: World) => [client.id, clientTag];

const companyOf = (world: World) => [
  ...[world.shopTag, world.owner.companyId, world.logoKey, world.itemPhotoKey],
  ...[world.owner, world.manager, world.sales, world.field].flatMap(({ memberId, email }) => [
    memberId,
    email,
  ]),
  ...idsOf(world.item, world.addOn, world.bundle, world.template),
  ...clientOf(world),
  ...crewOf(world),
];

const field = (names: string) => new RegExp(`"\\w*(${names})\\w*":`, 'i');

function secretsFrom(reader: Reader, { own, unassigned, otherCompany }: Worlds): (string | RegExp)[] {
  const fromEveryone = [...companyOf(otherCompany), /\$argon2/, field('Hash|Epoch')];
  if (reader === 'owner' || reader === 'manager') return fromEveryone;

  const outsideTheOffice = [
    ...fromEveryone,
    ...crewOf(unassigned),
    ...[markers.hourlyCost, markers.officeExpense, field('hourlyCost|profit|revenue')],
    ...workOf(own.work.owner),
    ...workOf(own.work.manager),
  ];
  const books = [own.invoice.id, markers.payment, markers.paymentNote, field('balance|owed|paid|payments"')];
  const fromSales = [markers.fieldExpense, ...workOf(own.work.field)];
  if (reader === 'sales') return [...outsideTheOffice, ...books, ...fromSales];

  const outsideSales = [
    ...outsideTheOffice,
    ...[markers.cost, markers.itemNote, markers.leadNote, markers.salesExpense, field('cost|margin')],
    ...clientOf(unassigned),
    ...workOf(own.work.sales),
  ];
  if (reader === 'client') {
    const notes = [markers.taskText, markers.draftChange, markers.hiddenDocument];
    return [...outsideSales, ...fromSales, ...notes, ...hiddenFilesOf(own)];
  }
  return [
    ...outsideSales,
    ...books,
    ...salesOf(own),
    ...[markers.price, markers.clientEmail, own.job.token, own.pricedDocument.id, own.pricedDocument.key],
    ...[field('price(?!d)|total|contractValue|portal|milestone|taxes'), /\$\d/, /\/p\//],
  ];
}

/** The secrets in an answer. It may repeat what the request held. */
export function leaksIn(text: string, reader: Reader, worlds: Worlds, request = ''): string[] {
  return secretsFrom(reader, worlds).flatMap((secret) => {
    const found = typeof secret === 'string' ? text.includes(secret) && secret : secret.exec(text)?.[0];
    return found && !request.includes(found) ? [found] : [];
  });
}

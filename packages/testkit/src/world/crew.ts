// A salesperson and a field worker, with a lead, estimates and a job that nobody else outside the office may see.
import { addEstimate, addLead, aLine, newId } from '../builders';
import type { Person } from '../company';
import { addSentEstimate } from '../estimates';
import { addSignedJob } from '../jobs';
import { addDocument, addExpense, addJobPhoto, aPdf, uploadDocument } from '../site';
import { addTimeEntry } from '../time';
import { addTask, addVisit } from '../visits';
import { markers } from './markers';
import { fullContent } from './offer';
import { addSmallPhoto, newTag } from './shop';
import type { Shop } from './shop';

const HOUR = 3_600_000;
let hoursTaken = 0;

/** A past hour that no earlier call gave, so that time entries never overlap. */
export function aFreeHour() {
  const start = Date.UTC(2020, 0, 1) + hoursTaken++ * HOUR;
  return { clockIn: new Date(start).toISOString(), clockOut: new Date(start + HOUR).toISOString() };
}

async function addSales(shop: Shop) {
  const [crewTag, clientTag] = [newTag(), newTag()];
  const sales = await shop.owner.hire('sales');
  const field = await shop.owner.hire('field');
  const client = await sales.api.putClient({
    params: { id: newId() },
    body: { name: clientTag, phone: '312 555 0142', email: `${markers.clientEmail}@example.com` },
  });
  const contact = { name: crewTag, email: null, notes: markers.leadNote, clientId: client.id };
  const estimatePhotoKey = await addSmallPhoto(sales);
  const lead = await addLead(sales.api, contact);
  const offer = () => ({ ...fullContent(shop, crewTag, estimatePhotoKey), leadId: lead.id });

  /** Signs a new estimate, and puts the field worker on its job. */
  async function addJob() {
    const job = await addSignedJob(shop.owner.api, offer(), sales.api);
    await job.update({ assignedMemberIds: [field.memberId] });
    return job;
  }

  const draft = await addEstimate(sales.api, offer());
  const sent = await addSentEstimate(sales.api, offer());
  const openLead = await addLead(sales.api, contact);
  const leadVisit = await addVisit(sales.api, { leadId: openLead.id, memberIds: [sales.memberId] });
  const records = { client, lead, openLead, leadVisit, estimatePhotoKey, draft, sent };
  return { ...records, sales, field, crewTag, clientTag, offer, addJob };
}

export async function addCrew(shop: Shop) {
  const { owner, manager } = shop;
  const sold = await addSales(shop);
  const { sales, field, crewTag } = sold;
  const job = await sold.addJob();
  const jobId = job.id;

  const invoice = await owner.api.recordPayment({
    params: await job.invoice(),
    body: { amount: markers.payment, method: 'check', note: markers.paymentNote },
  });
  const photoKeys = [sold.estimatePhotoKey];
  const lines = [aLine({ name: crewTag, unitPrice: markers.price, unitCost: markers.cost, photoKeys })];
  const sentChange = await job.sendChange(markers.price, { description: crewTag, lines });
  const draftChange = await sales.api.putChangeOrder({
    params: { id: newId() },
    body: { jobId, description: `${markers.draftChange} ${crewTag}`, lines },
  });

  const aPhoto = async (clientVisible: boolean) =>
    addJobPhoto(field.api, jobId, { key: await addSmallPhoto(field), clientVisible });
  const aDocument = async (name: string, bytes: Uint8Array, clientVisible = false) =>
    addDocument(owner.api, jobId, { name, clientVisible, key: await uploadDocument(owner.api, bytes) });
  const invoicePdf = new Uint8Array(await owner.api.getInvoicePdf({ params: invoice }));

  async function workOf(person: Person, amount: string) {
    const { memberId } = person;
    await owner.api.updateMember({ params: { id: memberId }, body: { hourlyCost: markers.hourlyCost } });
    const receiptKey = await addSmallPhoto(person);
    return {
      expense: await addExpense(person.api, jobId, { amount, vendor: crewTag, receiptKey }),
      timeEntry: await addTimeEntry(owner.api, { memberId, jobId, editedNote: crewTag, ...aFreeHour() }),
    };
  }

  return {
    ...sold,
    job,
    invoice,
    sentChange,
    draftChange,
    visit: await addVisit(owner.api, { jobId, memberIds: [field.memberId] }),
    task: await addTask(owner.api, { jobId, text: markers.taskText, assigneeId: field.memberId }),
    shownPhoto: await aPhoto(true),
    hiddenPhoto: await aPhoto(false),
    shownDocument: await aDocument(crewTag, aPdf(crewTag), true),
    hiddenDocument: await aDocument(markers.hiddenDocument, aPdf(markers.hiddenDocument)),
    /** One of our own invoices, filed on the job. */
    pricedDocument: await aDocument(crewTag, invoicePdf),
    /** Each role's own expense and time entry on the job. */
    work: {
      owner: await workOf(owner, markers.officeExpense),
      manager: await workOf(manager, markers.officeExpense),
      sales: await workOf(sales, markers.salesExpense),
      field: await workOf(field, markers.fieldExpense),
    },
  };
}

export type Crew = Awaited<ReturnType<typeof addCrew>>;

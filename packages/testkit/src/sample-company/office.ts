// The sample company with its team and pricebook, and the steps that its stories share.
import { addDays, dayIn, deviceTimeZone, instantAt } from '@crm/domain/calendar';
import type { EstimateInput } from '@crm/domain/estimates/records';
import type { LeadInput } from '@crm/domain/people/leads';
import { seedPricebook, sitePhoto, templatesOf, uploadJpeg } from '@crm/server/demo/pricebook';
import { addLead, aLine, anOption } from '../builders';
import type { Person } from '../company';
import { connectCards } from '../jobs';
import type { TestServer } from '../server';

const FOUNDED_DAYS_AGO = 365;
const STREETS = ['Alder Street', 'Birch Lane', 'Harbor View', 'Linden Row', 'Orchard Way', 'Quarry Road'];
const SOURCES = ['Referral', 'Website', 'Yard sign', 'Repeat client'];

const emailOf = (name: string) => `${name.toLowerCase().replace(' ', '.')}@example.com`;

export async function openOffice(server: TestServer) {
  const timezone = deviceTimeZone();
  const today = dayIn(new Date(), timezone);
  /** A time of day, so many days from today. */
  const at = (days: number, clock: string) => instantAt(addDays(today, days), clock, timezone).toISOString();

  server.clock.set(at(-FOUNDED_DAYS_AGO, '09:00'));
  const owner = await server.newCompany({ timezone }, (_role, name) => emailOf(name));
  const { api } = owner;
  const team = {
    owner,
    manager: await owner.hire('manager', 'Alex Moreau'),
    sales: await owner.hire('sales', 'Jordan Pike'),
    field: await owner.hire('field', 'Sam Rivera'),
  };
  const apprentice = await owner.hire('field', 'Casey Lindqvist');
  await api.updateMember({ params: { id: team.field.memberId }, body: { hourlyCost: '38.00' } });
  await api.updateMember({ params: { id: apprentice.memberId }, body: { hourlyCost: '24.50' } });

  const taxes = [{ name: 'Sales tax', ratePercent: '8.25' }];
  const { terms, paymentSchedule } = await api.updateCompany({
    body: {
      taxes,
      terms: 'Prices include labor, materials and clean-up. Our work is guaranteed for one year.',
      phone: '312 555 0100',
      address: '40 Mill Road, Chicago',
      reviewUrl: 'https://reviews.example.com/hale-plumbing',
    },
  });
  await connectCards(api);
  const items = await seedPricebook(api);
  const [template] = await templatesOf(api);
  let leadCount = 0;

  function addProspect(name: string, lead: LeadInput = {}, seller: Person = owner) {
    leadCount += 1;
    return addLead(seller.api, {
      name,
      email: emailOf(name),
      phone: `312 555 01${10 + leadCount}`,
      address: `${leadCount * 17} ${STREETS[leadCount % STREETS.length]}`,
      source: SOURCES[leadCount % SOURCES.length],
      ...lead,
    });
  }

  /** A line for the pricebook item whose name starts so. */
  function lineOf(start: string, qty = '1') {
    const item = items.find(({ name }) => name.startsWith(start));
    if (!item) throw new Error(`The pricebook has no ${start}`);
    const {
      id: pricebookItemId,
      name,
      description,
      unit,
      price: unitPrice,
      cost: unitCost,
      photoKeys,
    } = item;
    return aLine({ pricebookItemId, name, description, unit, qty, unitPrice, unitCost, photoKeys });
  }

  return {
    ...{ server, team, apprentice, at, addProspect, lineOf },
    /** Moves the server's clock to a morning so many days from today. */
    goTo: (days: number) => server.clock.set(at(days, '10:00')),

    /** Three options with add-ons and a photo, from the company's template. */
    async heaterFor(name: string, seller: Person = owner): Promise<EstimateInput> {
      const { id: leadId } = await addProspect(name, {}, seller);
      const photoKeys = [await uploadJpeg(seller.api, await sitePhoto('old-heater'))];
      return { ...template?.content, leadId, taxes, terms, photoKeys, paymentSchedule };
    },

    /** One option, of some products and some hours. */
    async repairFor(name: string, title: string, products: string[], hours: string): Promise<EstimateInput> {
      const { id: leadId } = await addProspect(name);
      const lines = [...products.map((product) => lineOf(product)), lineOf('Install labor', hours)];
      return { leadId, title, taxes, terms, paymentSchedule, options: [anOption({ lines })] };
    },
  };
}

export type Office = Awaited<ReturnType<typeof openOffice>>;

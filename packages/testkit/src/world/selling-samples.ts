// Samples for leads, clients, the pricebook, estimates and the client's answer.
import { addEstimate, newId } from '../builders';
import { addSentEstimate, aSignature } from '../estimates';
import { fileBody } from '../http-client';
import { addItem } from '../pricebook';
import { markers } from './markers';
import { fullContent } from './offer';
import { about, noInput } from './sample';
import type { Samples } from './sample';
import { newTag } from './shop';
import type { World } from './world';

const newDraft = ({ sales, offer }: World) => addEstimate(sales.api, offer());
const newOffer = ({ sales, offer }: World) => addSentEstimate(sales.api, offer());
const priceList = () => ({ body: fileBody(`Name,Price\nShut-off valve ${newTag()},45.00\n`, 'prices.csv') });

const drawing = {
  width: 300,
  height: 100,
  strokes: [[[10, 10] satisfies [number, number], [200, 80] satisfies [number, number]]],
};

export const sellingSamples = {
  listLeads: noInput,
  getLead: ({ lead }) => about(lead),
  putLead: ({ openLead, client, sales, crewTag }) => ({
    ...about(openLead),
    body: { name: crewTag, phone: '312 555 0142', clientId: client.id, ownerMemberId: sales.memberId },
  }),
  listClients: noInput,
  getClient: ({ client }) => about(client),
  putClient: ({ client }) => ({ ...about(client), body: { addresses: ['18 Alder Street'] } }),
  deleteClient: async ({ sales, clientTag }) =>
    about(await sales.api.putClient({ params: { id: newId() }, body: { name: clientTag } })),

  listItems: noInput,
  getItem: ({ item }) => about(item),
  putItem: ({ item, addOn, itemPhotoKey }) => ({
    ...about(item),
    body: { name: item.name, price: markers.price, photoKeys: [itemPhotoKey], addOnIds: [addOn.id] },
  }),
  putBundle: ({ bundle: { id, name, kind, parts } }) => ({ params: { id }, body: { name, kind, parts } }),
  async changePrices({ owner, shopTag }) {
    const { id } = await addItem(owner.api, shopTag, '10.00');
    return { body: { changes: [{ id, from: '10.00', to: '11.00' }] } };
  },
  editInBulk: ({ addOn, bundle }) => ({ body: { ids: [addOn.id, bundle.id], set: { favourite: true } } }),
  async renameCategory({ owner, shopTag }) {
    const category = newTag();
    await addItem(owner.api, shopTag, '10.00', { category });
    return { body: { from: category, to: shopTag } };
  },
  previewImport: priceList,
  importPricebook: priceList,
  exportPricebook: noInput,
  listStarters: noInput,
  installStarter: () => ({ body: { starter: 'plumbing' } }),

  listEstimates: noInput,
  getEstimate: ({ draft }) => about(draft),
  putEstimate: async (world) => ({
    ...about(await newDraft(world)),
    body: { ...world.offer(), baseVersion: 1 },
  }),
  deleteEstimate: async (world) => about(await newDraft(world)),
  sendEstimate: async (world) => ({ ...about(await newDraft(world)), body: { channels: ['sms'] } }),
  extendEstimate: ({ sent }) => ({ ...about(sent.estimate), body: { expiresAt: '2099-12-31' } }),
  withdrawEstimate: async (world) => about((await newOffer(world)).estimate),
  revokeEstimateLink: async (world) => about((await newOffer(world)).estimate),
  async acceptEstimate(world) {
    const draft = await newDraft(world);
    const { revision, ...choice } = aSignature(draft, 0, [0]);
    return { ...about(draft), body: { ...choice, drawing, baseVersion: 1, method: 'in_person' } };
  },
  listRevisions: ({ sent }) => about(sent.estimate),
  getEstimatePdf: ({ sent }) => about(sent.estimate),
  getEstimatePdfUrl: ({ sent }) => about(sent.estimate),
  getEstimatePreviewUrl: ({ sent }) => about(sent.estimate),
  listTemplates: noInput,
  getTemplate: ({ template }) => about(template),
  putTemplate: (world) => ({
    ...about(world.template),
    body: { name: world.shopTag, content: fullContent(world, world.shopTag, world.itemPhotoKey) },
  }),
  deleteTemplate: async ({ owner, shopTag }) =>
    about(await owner.api.putTemplate({ params: { id: newId() }, body: { name: shopTag } })),

  getPortal: ({ job }) => ({ params: { token: job.token } }),
  getPortalPdf: ({ job }) => ({ params: { token: job.token } }),
  markPortalViewed: ({ sent }) => ({ params: sent.link }),
  async signEstimate(world) {
    const { estimate, link } = await newOffer(world);
    return { params: link, body: { ...aSignature(estimate, 0, [0]), drawing } };
  },
  declineEstimate: async (world) => ({
    params: (await newOffer(world)).link,
    body: { reason: 'Not this year' },
  }),
} satisfies Partial<Samples>;

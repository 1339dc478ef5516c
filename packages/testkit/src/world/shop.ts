// What belongs to the whole company: its settings, its pricebook and a template.
import { blankContent } from '@crm/domain/estimates/content';
import { connectAccounting } from '../accounting';
import { addPhoto, aLine, anOption, aPicture, newId } from '../builders';
import type { Owner, Person } from '../company';
import { connectCards } from '../jobs';
import { addBundle, addItem } from '../pricebook';
import { markers } from './markers';
import type { Host } from './world';

/** A word that is in no other text. */
export const newTag = (): string => `tag${newId().slice(0, 8)}`;

export const addSmallPhoto = async ({ api }: Person) => addPhoto(api, await aPicture('teal', 64, 48));

export async function addShop(host: Host, owner: Owner) {
  const { api } = owner;
  const shopTag = newTag();
  const manager = await owner.hire('manager');
  const logoKey = await addSmallPhoto(owner);
  await api.updateCompany({ body: { logoKey, licenceNumber: shopTag, reviewUrl: 'https://example.com/r' } });
  await connectCards(api);
  await connectAccounting(api);

  const itemPhotoKey = await addSmallPhoto(owner);
  const item = await addItem(api, `Tank ${shopTag}`, markers.price, {
    category: shopTag,
    cost: markers.cost,
    note: markers.itemNote,
    photoKey: itemPhotoKey,
  });
  const addOn = await addItem(api, `Leak sensor ${shopTag}`, '49.00');
  const bundle = await addBundle(api, 'levels', `Tanks ${shopTag}`, [addOn, item]);
  const line = aLine({ unitPrice: markers.price, unitCost: markers.cost });
  const template = await api.putTemplate({
    params: { id: newId() },
    body: { name: shopTag, content: { ...blankContent, options: [anOption({ lines: [line] })] } },
  });
  await api.createInvite({ body: { email: `${shopTag}@example.com`, role: 'field' } });
  return { host, owner, manager, shopTag, logoKey, itemPhotoKey, item, addOn, bundle, template };
}

export type Shop = Awaited<ReturnType<typeof addShop>>;

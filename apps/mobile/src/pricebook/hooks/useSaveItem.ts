import { blankItem, itemChanges } from '@crm/domain/pricebook/edits';
import { itemInput, type Item, type ItemInput } from '@crm/domain/pricebook/records';
import { enqueue } from '@/offline/outbox';
import { newStamps } from '@/offline/record-writes';
import { getRecord } from '@/offline/records';

async function saveItem(id: string, input: ItemInput): Promise<Item> {
  const body = itemInput.parse(input);
  const before = getRecord('items', id);
  const patch = itemChanges(id, before ?? blankItem, body);
  const item = { ...(before ?? { ...blankItem, ...newStamps(id) }), ...patch };
  await enqueue(
    'putItem',
    { params: { id }, body },
    {
      label: `Save ${item.name}`,
      effects: [{ collection: 'items', id, ...(before ? { patch } : { create: item }) }],
    },
  );
  return item;
}

/** Creates an item, or changes the given fields of one. Resolves once that is stored on the device. */
export const useSaveItem = () => saveItem;

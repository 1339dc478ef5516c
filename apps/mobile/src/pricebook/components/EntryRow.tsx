import { joinFacts } from '@crm/domain/join-facts';
import { priceLabel, type Entry } from '@crm/domain/pricebook/entries';
import type { ComponentProps } from 'react';
import { ListRow } from '@/components/ListRow';
import { tagOf } from '../models/captions';
import { ItemPicture } from './ItemPicture';

type EntryRowProps = { entry: Entry } & Partial<ComponentProps<typeof ListRow>>;

/** An entry as a row of a card: picture, name and price. */
export function EntryRow({ entry, ...row }: EntryRowProps) {
  return (
    <ListRow
      flush
      leading={<ItemPicture thing={entry} size={48} />}
      title={entry.name}
      subtitle={joinFacts(priceLabel(entry), tagOf(entry), entry.archived && 'Archived')}
      {...row}
    />
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/offline/ids';
import { BundleForm } from '../components/form/BundleForm';
import { ItemForm } from '../components/form/ItemForm';
import { useCatalogue } from '../hooks/useCatalogue';
import { newRecord } from '../models/new-entry';
import type { Start } from '../models/routes';

export function NewEntryScreen() {
  const start = useLocalSearchParams<Start>();
  const book = useCatalogue();
  const [record] = useState(() => newRecord(newId(), start, book));
  // A copy opens as its own page; going back would show the original.
  const onDone = start.copyOf
    ? () => router.replace({ pathname: '/pricebook/[id]', params: { id: record.id } })
    : undefined;
  return 'kind' in record ? (
    <BundleForm bundle={record} isNew onDone={onDone} />
  ) : (
    <ItemForm item={record} isNew onDone={onDone} />
  );
}

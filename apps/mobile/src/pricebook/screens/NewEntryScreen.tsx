import { useLocalSearchParams } from 'expo-router';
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
  return 'kind' in record ? <BundleForm bundle={record} isNew /> : <ItemForm item={record} isNew />;
}

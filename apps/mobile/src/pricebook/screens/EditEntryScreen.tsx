import { Redirect, useLocalSearchParams } from 'expo-router';
import { useCan } from '@/authorization/useCan';
import { BundleForm } from '../components/form/BundleForm';
import { ItemForm } from '../components/form/ItemForm';
import { useCatalogue } from '../hooks/useCatalogue';

export function EditEntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useCatalogue().byId.get(id);
  const canEdit = useCan('pricebook.edit');
  if (!entry || !canEdit) return <Redirect href={{ pathname: '/pricebook/[id]', params: { id } }} />;
  return entry.kind === 'item' ? (
    <ItemForm item={entry.item} isNew={false} />
  ) : (
    <BundleForm bundle={entry.bundle} isNew={false} />
  );
}

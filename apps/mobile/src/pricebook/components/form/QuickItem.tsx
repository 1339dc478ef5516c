import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MoneyField } from '@/components/MoneyField';
import { newId } from '@/offline/ids';
import { useSaveItem } from '../../hooks/useSaveItem';
import { nameAndPrice } from '../../models/item-form';

/** Adds an item that is missing without leaving the form that needs it. */
export function QuickItem({ name, onSaved }: { name: string; onSaved: (id: string) => void }) {
  const saveItem = useSaveItem();
  const [id] = useState(newId);
  const [price, setPrice] = useState('');
  const [error, setError] = useState<string>();

  async function save() {
    const input = nameAndPrice.safeParse({ name, price });
    if (!input.success) return setError(input.error.issues[0]?.message);
    await saveItem(id, input.data).then(
      () => onSaved(id),
      (problem: unknown) => setError(errorMessage(problem)),
    );
  }

  return (
    <Card title={`New item “${name}”`}>
      <MoneyField
        label="Price of the new item"
        required
        signed
        value={price}
        error={error}
        onChange={(number) => setPrice(number ?? '')}
        onInvalid={setPrice}
        onSubmitEditing={save}
      />
      <Button label="Add and tick it" icon="plus" variant="soft" onPress={save} />
    </Card>
  );
}

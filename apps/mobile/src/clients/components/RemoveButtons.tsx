import type { Client } from '@crm/domain/people/clients';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { attempt } from '@/components/attempt';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/dialog';
import { goBack } from '@/components/go-back';
import { Row } from '@/components/Row';
import { toast } from '@/components/toast';
import { changeClient, deleteClient } from '../hooks/save-client';

export function RemoveButtons({ client }: { client: Client }) {
  const { id, name, archived } = client;
  const [refusal, setRefusal] = useState<string | null>(null);

  function toggleArchived() {
    setRefusal(null);
    void attempt(
      () => changeClient(client, { archived: !archived }),
      archived ? 'Client restored' : 'Client archived',
    );
  }

  async function remove() {
    const question = { title: `Delete ${name}?`, message: 'This can’t be undone.' };
    if (!(await confirm({ ...question, confirmLabel: 'Delete client', destructive: true }))) return;
    try {
      await deleteClient(id);
      toast.success('Client deleted');
      goBack('/clients');
    } catch (error) {
      setRefusal(errorMessage(error));
    }
  }

  return (
    <>
      {refusal && <Banner tone="danger" message={refusal} />}
      <Row wrap>
        <Button
          grow
          label={archived ? 'Restore' : 'Archive'}
          icon="archive-outline"
          variant="secondary"
          onPress={toggleArchived}
        />
        <Button grow label="Delete" icon="trash-can-outline" variant="dangerGhost" onPress={remove} />
      </Row>
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/offline/records';
import { ChoosePersonScreen } from './ChoosePersonScreen';
import { ChooseStartScreen } from './ChooseStartScreen';

export function NewEstimateScreen() {
  const params = useLocalSearchParams<{ leadId?: string; clientId?: string; duplicateOf?: string }>();
  const lead = useRecord('leads', params.leadId);
  const client = useRecord('clients', params.clientId);
  const original = useRecord('estimates', params.duplicateOf);

  if (lead) return <ChooseStartScreen whom={{ leadId: lead.id }} />;
  if (client) return <ChooseStartScreen whom={{ clientId: client.id }} />;
  return <ChoosePersonScreen duplicateOf={original} />;
}

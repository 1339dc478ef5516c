import { addMonths } from '@crm/domain/calendar';
import { router } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';
import { FilteredScreen } from '@/components/FilteredScreen';
import { useCompany, useToday } from '@/session/company';
import { EstimateCard } from '../components/EstimateCard';
import { OlderEstimatesFooter } from '../components/OlderEstimatesFooter';
import type { Filter } from '../filters';
import { useEstimateList } from '../hooks/useEstimateList';
import { useOlderEstimates } from '../hooks/useOlderEstimates';

const ALWAYS_ON_DEVICE: Filter[] = ['open', 'draft', 'sent', 'viewed'];
const startEstimate = () => router.push('/estimates/new');

export function EstimatesScreen() {
  const list = useEstimateList();
  const older = useOlderEstimates(list.query, list.filter);
  const isOverAYearOld = useCompany().createdAt < addMonths(useToday(), -12);
  const mayBeOlder = isOverAYearOld && !ALWAYS_ON_DEVICE.includes(list.filter);

  return (
    <FilteredScreen
      title="Estimates"
      list={{ ...list, shown: [...list.shown, ...(mayBeOlder ? older.estimates : [])] }}
      add={{ label: 'New estimate', onPress: startEstimate }}
      renderItem={(estimate) => <EstimateCard estimate={estimate} />}
      minColumnWidth={300}
      footer={mayBeOlder ? <OlderEstimatesFooter older={older} /> : null}
      empty={
        <EmptyState
          icon="file-plus-outline"
          title="No estimates yet"
          message="Tap items in your pricebook, offer up to three options, and get a signature before you leave."
          action={{ label: 'Create your first estimate', icon: 'plus', onPress: startEstimate }}
        />
      }
    />
  );
}

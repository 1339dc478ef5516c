import { addMonths } from '@crm/domain/calendar';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { Pills } from '@/components/Pills';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useStatusParam } from '@/navigation/useStatusParam';
import { syncNow } from '@/offline/sync';
import { useCompany, useToday } from '@/session/company';
import { statusLooks, statusToday } from '../../shared/EstimateStatusChip';
import { EstimateCard } from '../components/EstimateCard';
import { OlderEstimatesFooter } from '../components/OlderEstimatesFooter';
import { filters, passes, type Filter } from '../filters';
import { useEstimateRows } from '../hooks/useEstimateRows';
import { useOlderEstimates } from '../hooks/useOlderEstimates';

const looks = { all: { label: 'All' }, open: { label: 'Open' }, ...statusLooks };
const ALWAYS_ON_DEVICE: Filter[] = ['open', 'draft', 'sent', 'viewed'];
const startEstimate = () => router.push('/estimates/new');

export function EstimatesScreen() {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const [filter, setFilter] = useStatusParam(filters);
  const today = useToday();
  const { all, found } = useEstimateRows(query);
  const older = useOlderEstimates(query, filter);
  const isOverAYearOld = useCompany().createdAt < addMonths(today, -12);
  const mayBeOlder = isOverAYearOld && !ALWAYS_ON_DEVICE.includes(filter);

  const within = (wanted: Filter) => found.filter((estimate) => passes(statusToday(estimate, today), wanted));
  const pills = filters.map((value) => ({
    value,
    label: looks[value].label,
    detail: String(within(value).length),
  }));
  const nothing =
    all.length === 0 ? (
      <EmptyState
        icon="file-plus-outline"
        title="No estimates yet"
        message="Tap items in your pricebook, offer up to three options, and get a signature before you leave."
        action={{ label: 'Create your first estimate', icon: 'plus', onPress: startEstimate }}
      />
    ) : (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No estimates match"
        message="Try another status, or fewer words."
      />
    );

  return (
    <Screen
      scroll={false}
      title="Estimates"
      toolbar={
        <>
          <Row>
            <SearchField grow placeholder="Search estimates" value={typed} onChangeText={setTyped} />
            <IconButton variant="primary" icon="plus" label="New estimate" onPress={startEstimate} />
          </Row>
          <Pills label="Status" options={pills} value={filter} onChange={setFilter} />
        </>
      }
    >
      <List
        data={[...within(filter), ...(mayBeOlder ? older.estimates : [])]}
        renderItem={({ item }) => <EstimateCard estimate={item} />}
        keyExtractor={({ id }) => id}
        resetKey={`${filter}/${query}`}
        minColumnWidth={300}
        empty={nothing}
        footer={mayBeOlder ? <OlderEstimatesFooter older={older} /> : null}
        onRefresh={syncNow}
      />
    </Screen>
  );
}

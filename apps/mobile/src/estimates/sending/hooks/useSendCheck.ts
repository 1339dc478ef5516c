import { sendBlockers } from '@crm/domain/estimates/blockers';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { sendWarnings } from '@crm/domain/estimates/warnings';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/offline/workspace';
import { useCostsHidden } from '@/pricebook/hooks/useCostsHidden';
import { useCompany, useToday } from '@/session/company';
import { useTransports } from './useTransports';

export function useSendCheck(content: EstimateContent) {
  const { taxes, marginFloorPercent } = useCompany();
  const [costsHidden] = useCostsHidden();
  const { linksAreLocal } = useTransports();
  const today = useToday();
  const waitingKeys = useWorkspace(
    useShallow(({ snapshot }) => snapshot?.outbox.uploads.map(({ key }) => key) ?? []),
  );
  return {
    blockers: sendBlockers(content, today),
    warnings: sendWarnings(content, {
      taxes,
      marginFloorPercent: costsHidden ? null : marginFloorPercent,
      waitingKeys,
      linksAreLocal,
    }),
  };
}

import { estimateStatuses } from '@crm/domain/estimates/records';
import { limits } from '@crm/domain/limits';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/api/client';
import { getRecord } from '@/offline/records';
import type { Filter } from '../filters';

/** Estimates closed over a year ago are on the server alone. It is searched only when asked. */
export function useOlderEstimates(query: string, filter: Filter) {
  const search = {
    q: query.trim().slice(0, limits.nameLength) || undefined,
    status: estimateStatuses.find((status) => status === filter),
  };
  const key = JSON.stringify(search);
  const [askedFor, setAskedFor] = useState<string | null>(null);
  const asked = askedFor === key;

  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['older-estimates', search],
    enabled: asked,
    async queryFn({ pageParam }) {
      // The newest pages hold what the device already has, so they are passed over.
      for (let cursor = pageParam || undefined; ;) {
        const page = await api.listEstimates({ query: { ...search, cursor, limit: limits.pageSize } });
        const items = page.items.filter(
          ({ id, status }) => status !== 'draft' && !getRecord('estimates', id),
        );
        if (items.length > 0 || !page.hasMore) return { ...page, items };
        cursor = page.cursor ?? undefined;
      }
    },
    initialPageParam: '',
    getNextPageParam: (page) => (page.hasMore ? page.cursor : null),
  });

  function loadMore() {
    if (!asked) setAskedFor(key);
    else void (data ? fetchNextPage() : refetch());
  }

  return {
    estimates: asked ? (data?.pages.flatMap(({ items }) => items) ?? []) : [],
    exhausted: asked && data !== undefined && !hasNextPage,
    loading: isFetching,
    error: asked ? error : null,
    loadMore,
  };
}

export type OlderEstimates = ReturnType<typeof useOlderEstimates>;

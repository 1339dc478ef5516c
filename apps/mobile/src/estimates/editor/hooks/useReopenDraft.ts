// A phone may end the app at any moment. The web needs none of this, as its address names the draft.
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { getPreference, setPreference } from '@/offline/preferences';
import { getRecord } from '@/offline/records';

const KEY = 'openEstimateId';
const isPhone = Platform.OS !== 'web';

/** Notes the estimate for as long as its editor is in front. */
export function useRememberDraft(id: string): void {
  useFocusEffect(
    useCallback(() => {
      if (!isPhone) return;
      setPreference(KEY, id);
      return () => setPreference(KEY, null);
    }, [id]),
  );
}

/** For the signed-in layout: opens the estimate that was being edited when the app was ended. */
export function useReopenDraft(): void {
  useEffect(() => {
    const estimate = getRecord('estimates', getPreference<string | null>(KEY, null));
    if (estimate) router.navigate({ pathname: '/estimates/[id]', params: { id: estimate.id } });
  }, []);
}

import type { Href } from 'expo-router';
import { EmptyState } from './EmptyState';
import { goBack } from './go-back';
import { Screen } from './Screen';

/** The screen of a record that this device does not have. `kind` is capitalised, such as "Lead". */
export function MissingRecord({ kind, backTo }: { kind: string; backTo: Href }) {
  return (
    <Screen title={kind} backTo={backTo}>
      <EmptyState
        icon="file-question-outline"
        tone="neutral"
        title={`${kind} not found`}
        message="It may have been deleted, or belong to someone else."
        action={{ label: 'Go back', onPress: () => goBack(backTo) }}
      />
    </Screen>
  );
}

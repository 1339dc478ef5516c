import { router } from 'expo-router';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Stack } from '@/components/Stack';
import { StarterOffer } from '@/imports/components/StarterOffer';
import { startEntry } from '../models/routes';

export function EmptyPricebook() {
  if (!useCan('pricebook.edit')) {
    return (
      <EmptyState
        icon="view-grid-outline"
        title="The pricebook is empty"
        message="Ask an owner or a manager to add your services and prices."
      />
    );
  }
  return (
    <Stack>
      <EmptyState
        icon="view-grid-plus-outline"
        title="Your pricebook is empty"
        message="Add what you sell once, then build each estimate by tapping its picture."
        action={{ label: 'Add an item', icon: 'plus', onPress: () => startEntry({}) }}
      >
        <Button
          label="Import a spreadsheet"
          variant="ghost"
          onPress={() => router.push('/pricebook/import')}
        />
      </EmptyState>
      <StarterOffer />
    </Stack>
  );
}

interface NoMatchesProps {
  query: string;
  /** Given while a category or shelf narrows the search. */
  onWiden?: () => void;
}

export function NoMatches({ query, onWiden }: NoMatchesProps) {
  const canEdit = useCan('pricebook.edit');
  const name = query.trim();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={name ? `Nothing matches “${name}”` : 'Nothing is here'}
      message={name ? 'Try fewer words, a code or a category.' : undefined}
      action={onWiden && { label: 'Look in the whole pricebook', onPress: onWiden }}
    >
      {canEdit && name !== '' && (
        <Button
          label="Add it as a new item"
          icon="plus"
          variant="soft"
          onPress={() => startEntry({ name })}
        />
      )}
    </EmptyState>
  );
}

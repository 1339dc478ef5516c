import type { EstimateContent } from '@crm/domain/estimates/content';
import type { Template } from '@crm/domain/estimates/records';
import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { matchesQuery } from '@/components/matches-query';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { useTheme } from '@/theme/useTheme';
import { useTemplates } from '../../editor/hooks/useTemplates';
import { AddLeadSheet } from '../components/AddLeadSheet';
import { TemplateChooser } from '../components/TemplateChooser';
import { usePeople, type Whom } from '../hooks/usePeople';
import { useStartEstimate } from '../hooks/useStartEstimate';

const tones = { Lead: 'info', Client: 'success', 'Lost lead': 'neutral' } as const;

/** Blank is chosen beforehand, so one tap on a person opens the editor. */
export function ChoosePersonScreen({ duplicateOf }: { duplicateOf?: EstimateContent }) {
  const { space } = useTheme();
  const templates = useTemplates();
  const people = usePeople();
  const { start, problem } = useStartEstimate();
  const [template, setTemplate] = useState<Template>();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const startFor = (whom: Whom) => start({ ...whom, duplicateOf, template: template?.content });
  const found = people.filter(({ name, phone, email, address }) =>
    matchesQuery(query, [name, phone, email, address]),
  );

  return (
    <Screen
      scroll={false}
      width="form"
      title={duplicateOf ? 'Duplicate estimate' : 'New estimate'}
      subtitle={duplicateOf?.title}
      backTo="/estimates"
      toolbar={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          {!duplicateOf && templates.length > 0 && query === '' && (
            <TemplateChooser templates={templates} value={template} onChange={setTemplate} />
          )}
          <Section
            title="Who is it for?"
            action={
              <Button
                size="small"
                variant="soft"
                icon="account-plus-outline"
                label="Add a lead"
                onPress={() => setAdding(true)}
              />
            }
          >
            {people.length > 0 && (
              <SearchField placeholder="Search leads and clients" value={query} onChangeText={setQuery} />
            )}
          </Section>
        </>
      }
    >
      <List
        data={found}
        gap={space.sm}
        resetKey={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { name, address, phone, email, kind, whom } }) => (
          <Card flush>
            <ListRow
              title={name}
              subtitle={address ?? phone ?? email}
              leading={<Avatar name={name} size={40} />}
              trailing={<Chip label={kind} tone={tones[kind]} />}
              onPress={() => startFor(whom)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="account-plus-outline"
            title={people.length === 0 ? 'No leads or clients yet' : 'Nobody matches'}
            message="Add them as a lead. A name and a phone number or email address are enough."
          />
        }
      />
      {adding && (
        <AddLeadSheet
          name={found.length === 0 ? query.trim() : ''}
          onAdded={(leadId) => startFor({ leadId })}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { Banner } from '@/components/Banner';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useTemplates } from '../../editor/hooks/useTemplates';
import { useRecipient } from '../../shared/useRecipient';
import { StartingPoint } from '../components/StartingPoint';
import { ManageTemplates } from '../components/TemplateChooser';
import type { Whom } from '../hooks/usePeople';
import { useStartEstimate } from '../hooks/useStartEstimate';

/** The person is known. With no template to offer there is nothing to ask, so the editor opens at once. */
export function ChooseStartScreen({ whom }: { whom: Whom }) {
  const templates = useTemplates();
  const { name } = useRecipient(whom);
  const { start, problem } = useStartEstimate();
  const hasTemplates = templates.length > 0;

  const skipQuestion = useEffectEvent(() => {
    if (!hasTemplates) start(whom);
  });
  useEffect(() => skipQuestion(), []);

  return (
    <Screen title="New estimate" subtitle={`For ${name}`} backTo="/estimates">
      {problem && <Banner tone="danger" message={problem} />}
      {hasTemplates || problem ? (
        <Section title="Start from" action={<ManageTemplates />}>
          {[undefined, ...templates].map((template) => (
            <StartingPoint
              key={template?.id ?? 'blank'}
              template={template}
              onPress={() => start({ ...whom, template: template?.content })}
            />
          ))}
        </Section>
      ) : (
        <Loading label="Starting the estimate…" />
      )}
    </Screen>
  );
}

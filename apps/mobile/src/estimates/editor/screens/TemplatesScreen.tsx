import { slotLines } from '@crm/domain/estimates/editing/lines';
import { estimateValue } from '@crm/domain/estimates/pricing';
import type { Template } from '@crm/domain/estimates/records';
import { formatMoney } from '@crm/domain/money';
import { useState } from 'react';
import { attempt } from '@/components/attempt';
import { Card } from '@/components/Card';
import { confirm } from '@/components/dialog';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { countOf } from '@/components/count-of';
import { NameSheet } from '../components/NameSheet';
import { deleteTemplate, renameTemplate, useTemplates } from '../hooks/useTemplates';

function describe({ content }: Template): string {
  const lines = slotLines(content).length;
  return [
    countOf(content.options.length, 'option'),
    countOf(lines, 'line'),
    formatMoney(estimateValue(content)),
  ].join(' · ');
}

async function remove(template: Template) {
  const question = {
    title: `Delete “${template.name}”?`,
    message: 'Estimates made from it stay as they are.',
  };
  if (!(await confirm({ ...question, confirmLabel: 'Delete template', destructive: true }))) return;
  await attempt(() => deleteTemplate(template));
}

export function TemplatesScreen() {
  const templates = useTemplates();
  const [renaming, setRenaming] = useState<Template | null>(null);

  return (
    <Screen title="Templates" backTo="/estimates">
      {templates.length === 0 ? (
        <EmptyState
          icon="file-star-outline"
          title="No templates yet"
          message="Open an estimate’s menu and choose Save as template."
        />
      ) : (
        <>
          <Card flush>
            {templates.map((template, index) => (
              <ListRow
                key={template.id}
                icon="file-star-outline"
                title={template.name}
                subtitle={describe(template)}
                divider={index > 0}
                action={
                  <>
                    <IconButton
                      icon="pencil-outline"
                      color="muted"
                      label={`Rename ${template.name}`}
                      onPress={() => setRenaming(template)}
                    />
                    <IconButton
                      icon="trash-can-outline"
                      color="muted"
                      label={`Delete ${template.name}`}
                      onPress={() => remove(template)}
                    />
                  </>
                }
              />
            ))}
          </Card>
          <Text variant="caption" color="muted">
            To change a template, start an estimate from it and save that as a template under the same name.
          </Text>
        </>
      )}
      {renaming && (
        <NameSheet
          title="Rename template"
          label="Template name"
          confirmLabel="Rename"
          initial={renaming.name}
          onName={(name) => renameTemplate(renaming, name)}
          onClose={() => setRenaming(null)}
        />
      )}
    </Screen>
  );
}

import type { EstimateContent } from '@crm/domain/estimates/content';
import { templateContent } from '@crm/domain/estimates/editing/new-content';
import { tidyContent } from '@crm/domain/estimates/editing/tidy-content';
import type { Template } from '@crm/domain/estimates/records';
import { useMemo } from 'react';
import { newId } from '@/offline/ids';
import { enqueue } from '@/offline/outbox';
import { useRecords } from '@/offline/records';

export function useTemplates(): Template[] {
  const templates = useRecords('templates');
  return useMemo(() => [...templates].sort((a, b) => a.name.localeCompare(b.name)), [templates]);
}

/** Saves a new template, or over the one given. */
export function saveTemplate(name: string, source: EstimateContent, over?: Template): Promise<void> {
  const now = new Date().toISOString();
  const { id, createdAt } = over ?? { id: newId(), createdAt: now };
  const content = tidyContent(templateContent(source));
  const record = { id, createdAt, updatedAt: now, name, content };
  return enqueue(
    'putTemplate',
    { params: { id }, body: { name, content } },
    { label: `Save template ${name}`, effects: [{ collection: 'templates', id, create: record }] },
  );
}

export function renameTemplate({ id }: Template, name: string): Promise<void> {
  return enqueue(
    'putTemplate',
    { params: { id }, body: { name } },
    { label: `Rename template to ${name}`, effects: [{ collection: 'templates', id, patch: { name } }] },
  );
}

export function deleteTemplate({ id, name }: Template): Promise<void> {
  return enqueue(
    'deleteTemplate',
    { params: { id } },
    { label: `Delete template ${name}`, effects: [{ collection: 'templates', id, remove: true }] },
  );
}

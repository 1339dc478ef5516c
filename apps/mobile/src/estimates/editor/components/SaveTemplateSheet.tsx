import type { EstimateContent } from '@crm/domain/estimates/content';
import { confirm } from '@/components/dialog';
import { toast } from '@/components/toast';
import { saveTemplate, useTemplates } from '../hooks/useTemplates';
import { NameSheet } from './NameSheet';

interface SaveTemplateSheetProps {
  content: EstimateContent;
  open: boolean;
  onClose: () => void;
}

export function SaveTemplateSheet({ content, open, onClose }: SaveTemplateSheetProps) {
  const templates = useTemplates();
  if (!open) return null;

  async function save(name: string): Promise<void> {
    const namesake = templates.find((template) => template.name.toLowerCase() === name.toLowerCase());
    const question = {
      title: `Replace “${name}”?`,
      message: 'A template already has this name.',
      confirmLabel: 'Replace template',
    };
    if (namesake && !(await confirm(question))) throw new Error('Choose another name to keep both.');
    await saveTemplate(name, content, namesake);
    toast.success('Template saved');
  }

  return (
    <NameSheet
      title="Save as template"
      label="Template name"
      hint="It keeps the options, lines, measurements and terms, without the site photos."
      confirmLabel="Save template"
      initial={content.title}
      onName={save}
      onClose={onClose}
    />
  );
}

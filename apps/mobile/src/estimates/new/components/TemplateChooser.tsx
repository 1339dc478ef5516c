import type { Template } from '@crm/domain/estimates/records';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';
import { StartingPoint } from './StartingPoint';

export function ManageTemplates() {
  return (
    <Button
      size="small"
      variant="ghost"
      label="Manage"
      aria-label="Manage templates"
      onPress={() => router.push('/estimates/templates')}
    />
  );
}

interface TemplateChooserProps {
  templates: Template[];
  value: Template | undefined;
  onChange: (template: Template | undefined) => void;
}

export function TemplateChooser({ templates, value, onChange }: TemplateChooserProps) {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <Section title="Start from" action={<ManageTemplates />}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={wide}
        style={styles.scroller}
        contentContainerStyle={styles.gutters}
      >
        <Row role="radiogroup" aria-label="Start from" align="stretch">
          {[undefined, ...templates].map((template) => (
            <StartingPoint
              key={template?.id ?? 'blank'}
              role="radio"
              aria-checked={template?.id === value?.id}
              template={template}
              style={styles.choice}
              onPress={() => onChange(template)}
            />
          ))}
        </Row>
      </ScrollView>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  scroller: { marginHorizontal: -space.lg },
  gutters: { paddingHorizontal: space.lg },
  choice: { maxWidth: 260 },
}));

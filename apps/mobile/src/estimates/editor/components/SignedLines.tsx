import type { EstimateContent, Option } from '@crm/domain/estimates/content';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { LineRows } from '../lines/LineRows';

interface SignedLinesProps {
  content: EstimateContent;
  option: Option;
  chosenAddOnIds: readonly string[];
}

export function SignedLines({ content, option, chosenAddOnIds }: SignedLinesProps) {
  const groups = [
    {
      title: 'Add-ons the client chose',
      lines: option.addOns.filter(({ id }) => chosenAddOnIds.includes(id)),
    },
    { title: 'Add-ons not taken', lines: option.addOns.filter(({ id }) => !chosenAddOnIds.includes(id)) },
  ];
  return (
    <>
      <Card flush>
        <LineRows content={content} lines={option.lines} list="lines" />
      </Card>
      {groups.map(
        ({ title, lines }) =>
          lines.length > 0 && (
            <Section key={title} title={title}>
              <Card flush>
                <LineRows content={content} lines={lines} list="addOns" />
              </Card>
            </Section>
          ),
      )}
    </>
  );
}

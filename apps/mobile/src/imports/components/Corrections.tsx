import type { ImportChoices, ImportPreview, SheetChoice } from '@crm/domain/imports/records';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { SheetColumns } from './SheetColumns';

const markChoices = [
  { value: 'point', label: '1,234.50' },
  { value: 'comma', label: '1.234,50' },
] as const;

interface CorrectionsProps {
  preview: ImportPreview;
  /** Shown at once, while the preview that follows from them is on its way. */
  choices: ImportChoices;
  onChange: (change: ImportChoices) => void;
}

export function Corrections({ preview, choices, onChange }: CorrectionsProps) {
  const sheets = preview.sheets.map((sheet, index) => ({ ...sheet, ...choices.sheets?.[index] }));
  const changeSheet = (at: number, choice: SheetChoice) =>
    onChange({
      sheets: sheets.map(({ included, columns }, index) => (index === at ? choice : { included, columns })),
    });

  return (
    <>
      {sheets.map((sheet, index) => (
        <SheetColumns
          key={index}
          sheet={sheet}
          optional={sheets.length > 1}
          startOpen={preview.blocker !== null}
          onChange={(choice) => changeSheet(index, choice)}
        />
      ))}
      {preview.splitNames !== null && (
        <Card>
          <SwitchRow
            label="Take categories from names"
            hint="“Roofing: Ridge vent” becomes Ridge vent, in Roofing."
            value={choices.splitNames ?? preview.splitNames}
            onChange={(splitNames) => onChange({ splitNames })}
          />
        </Card>
      )}
      {preview.ambiguousNumber !== null && (
        <Card title="Decimal mark">
          <Text color="muted">
            “{preview.ambiguousNumber}” can be read two ways. How does this file write numbers?
          </Text>
          <Segmented
            label="Decimal mark"
            options={markChoices}
            value={choices.decimalMark ?? preview.decimalMark}
            onChange={(decimalMark) => onChange({ decimalMark })}
          />
        </Card>
      )}
    </>
  );
}

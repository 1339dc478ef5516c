import { columnRoles, roleLabels, roleOfColumn, withRole } from '@crm/domain/imports/records';
import type { ColumnRole, PreviewSheet, SheetChoice } from '@crm/domain/imports/records';
import { columnLetter } from '@crm/domain/imports/table';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import type { Choice } from '@/components/choice';
import { countOf } from '@/components/count-of';
import { Row } from '@/components/Row';
import { Select } from '@/components/Select';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';

const UNUSED = 'unused';

const roleChoices: Choice<ColumnRole | typeof UNUSED>[] = [
  { value: UNUSED, label: 'Not imported' },
  ...columnRoles.map((role) => ({ value: role, label: roleLabels[role] })),
];

interface SheetColumnsProps {
  sheet: PreviewSheet;
  /** A workbook of several sheets lets each be left out. */
  optional: boolean;
  startOpen: boolean;
  onChange: (choice: SheetChoice) => void;
}

export function SheetColumns({ sheet, optional, startOpen, onChange }: SheetColumnsProps) {
  const [open, setOpen] = useState(startOpen);
  const { included, columns } = sheet;
  const described = sheet.headings.map((heading, index) => ({
    index,
    label: heading || `Column ${columnLetter(index)}`,
    sample: sheet.samples[index],
    role: roleOfColumn(columns, index),
  }));
  const unused = described.filter(({ role, sample }) => !role && sample);

  return (
    <Card
      title={optional ? `Columns of ${sheet.name}` : 'Columns'}
      action={
        included && (
          <Button
            label={open ? 'Done' : 'Change match'}
            variant="soft"
            size="small"
            onPress={() => setOpen(!open)}
          />
        )
      }
    >
      {optional && (
        <SwitchRow
          label={`Import ${sheet.name}`}
          hint={countOf(sheet.rowCount, 'row')}
          value={included}
          onChange={(value) => onChange({ included: value, columns })}
        />
      )}
      {included &&
        open &&
        described.map(({ index, label, sample, role }) => (
          <Select
            key={index}
            label={label}
            hint={sample ? `For example: ${sample}` : 'This column is empty'}
            options={roleChoices}
            value={role ?? UNUSED}
            onChange={(chosen) =>
              onChange({ included, columns: withRole(columns, index, chosen === UNUSED ? null : chosen) })
            }
          />
        ))}
      {included && !open && (
        <Row wrap gap="sm">
          {described.map(
            ({ index, label, role }) => role && <Chip key={index} label={matchLabel(label, role)} />,
          )}
        </Row>
      )}
      {included && !open && unused.length > 0 && (
        <Text variant="caption" color="muted">
          Not imported: {unused.map(({ label }) => label).join(', ')}
        </Text>
      )}
    </Card>
  );
}

const matchLabel = (heading: string, role: ColumnRole) =>
  heading.toLowerCase() === roleLabels[role].toLowerCase()
    ? roleLabels[role]
    : `${heading} → ${roleLabels[role]}`;

import { useState } from 'react';
import { Field } from '@/components/Field';
import { FieldFrame } from '@/components/FieldFrame';
import { Pills } from '@/components/Pills';

const OTHER = 'Other';
const options = [
  'General contracting',
  'HVAC',
  'Plumbing',
  'Electrical',
  'Handyperson',
  'Painting',
  'Landscaping',
  'Roofing',
  'Remodeling',
  'Cleaning',
  OTHER,
].map((label) => ({ value: label, label }));

interface TradeFieldProps {
  value: string;
  onChange: (trade: string) => void;
  error?: string;
}

export function TradeField({ value, onChange, error }: TradeFieldProps) {
  const [typing, setTyping] = useState(false);

  function pick(trade: string) {
    setTyping(trade === OTHER);
    onChange(trade === OTHER ? '' : trade);
  }

  return (
    <FieldFrame label="Trade" error={error}>
      <Pills label="Trade" wrap options={options} value={typing ? OTHER : value} onChange={pick} />
      {typing && (
        <Field
          label="Your trade"
          hideLabel
          placeholder="Such as fencing"
          autoFocus
          value={value}
          onChangeText={onChange}
        />
      )}
    </FieldFrame>
  );
}

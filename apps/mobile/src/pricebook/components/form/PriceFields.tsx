import { readTypedDecimal } from '@crm/domain/money';
import { followerOf, workOut, type Figure, type Figures } from '@crm/domain/pricebook/margin';
import { useRef } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { DecimalField } from '@/components/DecimalField';
import { FormField } from '@/components/FormField';
import { MoneyField } from '@/components/MoneyField';
import { SplitRow } from '@/components/SplitRow';
import { Text } from '@/components/Text';
import { useCostsHidden } from '../../hooks/useCostsHidden';
import { marginField, type ItemFormOutput, type ItemFormValues } from '../../models/item-form';

type Form = UseFormReturn<ItemFormValues, unknown, ItemFormOutput>;

const numberIn = (typed: string | null) => readTypedDecimal(typed ?? '');

/** Price, unit, cost and margin. Typing any two of the figures fills in the third. */
export function PriceFields({ form }: { form: Form }) {
  const [costsHidden] = useCostsHidden();
  const following = useRef<Figure>('margin');

  function follow(typed: Figure) {
    const { price, cost, margin } = form.getValues();
    const figures: Figures = { price: numberIn(price), cost: numberIn(cost), margin: numberIn(margin) };
    const follower = followerOf(typed, figures, following.current);
    following.current = follower;
    const shouldValidate = form.getFieldState(follower).invalid;
    form.setValue(follower, workOut(follower, figures) ?? '', { shouldDirty: true, shouldValidate });
  }

  return (
    <>
      <SplitRow align="flex-start" gap="md">
        <FigureField form={form} name="price" label="Price" onTyped={follow} />
        <FormField
          control={form.control}
          name="unit"
          label="Unit"
          kind="code"
          placeholder="each, hr, sq ft"
          grow
        />
      </SplitRow>
      {costsHidden ? (
        <Text variant="caption" color="muted">
          Some fields are hidden. The eye above shows them.
        </Text>
      ) : (
        <>
          <SplitRow align="flex-start" gap="md">
            <FigureField form={form} name="cost" label="Cost" onTyped={follow} />
            <FigureField form={form} name="margin" label="Margin" onTyped={follow} />
          </SplitRow>
          <Text variant="caption" color="muted">
            Type any two of price, cost and margin, and the third follows.
          </Text>
        </>
      )}
    </>
  );
}

interface FigureFieldProps {
  form: Form;
  name: Figure;
  label: string;
  onTyped: (figure: Figure) => void;
}

function FigureField({ form, name, label, onTyped }: FigureFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const shared = {
    ref,
    label,
    value,
    onBlur,
    grow: true,
    error: fieldState.error?.message,
    onInvalid: onChange,
    onChange(number: string | null) {
      onChange(number ?? '');
      onTyped(name);
    },
  };
  if (name === 'margin') return <DecimalField suffix="%" schema={marginField} {...shared} />;
  return <MoneyField required={name === 'price'} signed={name === 'price'} {...shared} />;
}

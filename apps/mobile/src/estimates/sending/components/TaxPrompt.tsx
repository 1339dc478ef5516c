import { useEffect, useEffectEvent, useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { saveCompany } from '@/company/hooks/save-company';
import { reportFailure } from '@/components/attempt';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { Text } from '@/components/Text';
import { TaxesEditor } from '../../editor/components/TaxesEditor';
import type { Editing } from '../../editor/editing';
import { isZero } from '@crm/domain/money';
import type { Tax } from '@crm/domain/estimates/content';

const keepAsDefault = (taxes: Tax[]) => saveCompany({ taxes }, 'Save the default taxes').catch(reportFailure);

/** Asks for the tax rate where it is first missed, and keeps the answer for later estimates. */
export function TaxPrompt({ content, dispatch, onNoTax }: Editing & { onNoTax: () => void }) {
  const maySetDefault = useCan('settings');
  const [keep, setKeep] = useState(true);
  const hasRate = content.taxes.some(({ ratePercent }) => !isZero(ratePercent));

  // Saved once, when the sheet moves on, and not for each digit typed.
  const saveDefault = useEffectEvent(() => {
    if (maySetDefault && keep && hasRate) void keepAsDefault(content.taxes);
  });
  useEffect(() => () => saveDefault(), []);

  function chargeNone() {
    void keepAsDefault([]);
    onNoTax();
  }

  return (
    <Card>
      <Text variant="strong" color={hasRate ? 'text' : 'warningText'}>
        {hasRate ? 'Tax on this estimate' : 'No tax rate has been set'}
      </Text>
      <TaxesEditor
        value={content.taxes}
        onChange={(taxes, typingIn) => dispatch({ type: 'setTaxes', taxes }, typingIn)}
      />
      {maySetDefault && hasRate && (
        <Checkbox label="Keep as the default for new estimates" value={keep} onChange={setKeep} />
      )}
      {maySetDefault && content.taxes.length === 0 && (
        <Button size="small" variant="ghost" label="We don’t charge tax" onPress={chargeNone} />
      )}
    </Card>
  );
}

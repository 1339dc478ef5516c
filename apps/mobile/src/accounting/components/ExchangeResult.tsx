import { dateOrders, nouns } from '@crm/domain/accounting/records';
import type { SyncProblem } from '@crm/domain/accounting/records';
import { formatDay } from '@crm/domain/calendar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { countOf } from '@/components/count-of';
import { Problems } from '@/imports/components/Outcome';
import { Tally } from '@/imports/components/Tally';
import type { Outcome, Step } from '../hooks/useExchange';

export const placeOf = ({ row, subject }: Pick<SyncProblem, 'row' | 'subject'>): string =>
  row ? `Row ${row}: ${subject}` : subject;

interface ExchangeResultProps {
  step: Step;
  outcome: Outcome;
  disabled: boolean;
  onRepeat: (step: Step) => void;
}

export function ExchangeResult({ step, outcome, disabled, onRepeat }: ExchangeResultProps) {
  if ('fileName' in outcome) return <Banner tone="success" message={`Made ${outcome.fileName}.`} />;
  const problems = <Problems problems={outcome.problems} titleOf={placeOf} />;
  if ('sent' in outcome) {
    return (
      <>
        <Banner
          tone={outcome.problems.length > 0 ? 'warning' : 'success'}
          message={`Sent ${countOf(outcome.sent, nouns[step.entity])}.`}
        />
        {problems}
      </>
    );
  }

  const { ambiguousDate, notices } = outcome;
  return (
    <>
      <Tally result={outcome} />
      {ambiguousDate && step.action === 'upload' && (
        <Banner
          tone="warning"
          title={`Which day is ${ambiguousDate.text}?`}
          message="Rows with such dates wait for your answer."
        >
          {dateOrders.map((dateOrder) => (
            <Button
              key={dateOrder}
              label={formatDay(ambiguousDate[dateOrder])}
              variant="secondary"
              size="small"
              disabled={disabled}
              onPress={() => onRepeat({ ...step, dateOrder })}
            />
          ))}
        </Banner>
      )}
      {notices.length > 0 && <Banner message={notices.join('\n')} />}
      {problems}
    </>
  );
}

import type { ClientLine, ClientOption } from '@crm/domain/estimates/client-view';
import { formatMoney } from '@crm/domain/money';
import { Fragment } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ItemPicture } from '@/pricebook/components/ItemPicture';
import { linePicture } from '../../shared/option-picture';
import { AmountRow } from './PriceSummary';
import { PhotoStrip } from './PhotoStrip';

export function IncludedWork({ option }: { option: ClientOption }) {
  const hasSections = option.sections.some(({ name }) => name !== null);
  return (
    <Card>
      {option.description ? <Text>{option.description}</Text> : null}
      <PhotoStrip photos={option.photos} />
      {option.sections.map(({ name, total }) => (
        <Fragment key={name ?? ''}>
          {hasSections && <AmountRow strong label={name ?? 'General'} amount={total} />}
          {option.lines
            .filter(({ section }) => section === name)
            .map((line) => (
              <IncludedLine key={line.id} line={line} />
            ))}
        </Fragment>
      ))}
    </Card>
  );
}

function IncludedLine({ line }: { line: ClientLine }) {
  const { name, description, qty, unit, unitPrice, amount, photos } = line;
  const quantity = [qty, unit, unitPrice && `× ${formatMoney(unitPrice)}`].filter(Boolean).join(' ');
  // The first photo is already the line's picture, unless its marks need room.
  const hasMore = photos.length > 1 || photos.some(({ marks, caption }) => marks.length > 0 || caption);
  return (
    <Row gap="md" align="flex-start">
      <ItemPicture thing={linePicture(line)} size={44} />
      <Stack grow gap="xs">
        <AmountRow strong label={name} amount={amount} />
        {qty !== '1' && (
          <Text variant="caption" color="muted">
            {quantity}
          </Text>
        )}
        {description ? <Text color="muted">{description}</Text> : null}
        {hasMore && <PhotoStrip small photos={photos} />}
      </Stack>
    </Row>
  );
}

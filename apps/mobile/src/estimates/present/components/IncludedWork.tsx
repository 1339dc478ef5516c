import type { ClientLine, ClientOption } from '@crm/domain/estimates/client-view';
import { headedSections, workingText } from '@crm/domain/estimates/client-wording';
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
  return (
    <Card>
      {option.description ? <Text>{option.description}</Text> : null}
      <PhotoStrip photos={option.photos} />
      {headedSections(option).map(({ heading, total, lines }, index) => (
        <Fragment key={index}>
          {heading !== null && <AmountRow strong label={heading} amount={total && formatMoney(total)} />}
          {lines.map((line) => (
            <IncludedLine key={line.id} line={line} />
          ))}
        </Fragment>
      ))}
    </Card>
  );
}

function IncludedLine({ line }: { line: ClientLine }) {
  const { name, description, amount, photos } = line;
  const working = workingText(line);
  // The first photo is already the line's picture, unless its marks need room.
  const hasMore = photos.length > 1 || photos.some(({ marks, caption }) => marks.length > 0 || caption);
  return (
    <Row gap="md" align="flex-start">
      <ItemPicture thing={linePicture(line)} size={44} />
      <Stack grow gap="xs">
        <AmountRow strong label={name} amount={amount && formatMoney(amount)} />
        {working !== null && (
          <Text variant="caption" color="muted">
            {working}
          </Text>
        )}
        {description ? <Text color="muted">{description}</Text> : null}
        {hasMore && <PhotoStrip small photos={photos} />}
      </Stack>
    </Row>
  );
}

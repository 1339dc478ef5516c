import { Children } from 'react';
import { useIsTextLarge } from '@/theme/text-scale';
import { Row } from './Row';
import { Stack, type StackProps } from './Stack';

/** A `Row` whose children each get a line of their own when text is large. */
export function SplitRow({ children, align, gap, ...props }: StackProps) {
  if (!useIsTextLarge())
    return (
      <Row {...{ align, gap }} {...props}>
        {children}
      </Row>
    );
  return (
    <Stack gap="sm" {...props}>
      {Children.map(children, (child) => child && <Row>{child}</Row>)}
    </Stack>
  );
}

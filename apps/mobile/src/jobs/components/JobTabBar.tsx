import { useState } from 'react';
import type { Choice } from '@/components/choice';
import { IconButton } from '@/components/IconButton';
import { Pills } from '@/components/Pills';
import { Row } from '@/components/Row';
import { OptionSheet } from '@/components/Select';
import { Stack } from '@/components/Stack';
import { useIsWide } from '@/theme/useIsWide';

interface JobTabBarProps {
  options: readonly Choice<string>[];
  value: string;
  onChange: (value: string) => void;
}

/** A phone shows only the first few tabs, so a button lists them all. */
export function JobTabBar(props: JobTabBarProps) {
  const wide = useIsWide();
  const [listing, setListing] = useState(false);
  // Pills scroll to the tab that they open on, so a pick from the list opens them afresh.
  const [picks, setPicks] = useState(0);

  return (
    <Row gap="lg">
      <Stack grow>
        <Pills key={picks} tabs label="Parts of the job" {...props} />
      </Stack>
      {!wide && (
        <IconButton
          icon="chevron-down"
          variant="secondary"
          label="List the tabs"
          onPress={() => setListing(true)}
        />
      )}
      {listing && (
        <OptionSheet
          {...props}
          label="Go to"
          onClose={() => setListing(false)}
          onChange={(value) => {
            setListing(false);
            props.onChange(value);
            setPicks(picks + 1);
          }}
        />
      )}
    </Row>
  );
}

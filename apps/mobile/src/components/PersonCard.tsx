import type { ReactNode } from 'react';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { ContactButtons } from './ContactButtons';
import { Fact } from './Fact';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface PersonCardProps {
  person: { name: string; phone?: string | null; email?: string | null };
  chips: ReactNode;
  /** More `Fact`s, after the phone and email. */
  children?: ReactNode;
}

/** Opens the screen of a lead or a client. */
export function PersonCard({ person: { name, phone, email }, chips, children }: PersonCardProps) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={54} />
        <Stack grow gap="xs">
          <Text variant="title">{name}</Text>
          <Row wrap gap="xs">
            {chips}
          </Row>
        </Stack>
      </Row>
      <Row wrap gap="md" align="flex-start">
        <Fact label="Phone" value={phone} />
        <Fact label="Email" value={email} />
        {children}
      </Row>
      <ContactButtons phone={phone} email={email} />
    </Card>
  );
}

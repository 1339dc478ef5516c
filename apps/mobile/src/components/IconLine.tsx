import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** One line of a list card. Nothing is drawn without text. */
export function IconLine({ icon, text }: { icon: IconName; text: string | null | undefined }) {
  if (!text) return null;
  return (
    <Row>
      <Icon name={icon} size={16} color="faint" />
      <Text color="muted" numberOfLines={1} style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/useTheme';

interface ViewerBarProps {
  index: number;
  count: number;
  caption?: string | null;
  onClose: () => void;
}

export function ViewerBar({ index, count, caption, onClose }: ViewerBarProps) {
  const { colors, space } = useTheme();
  return (
    <Row style={{ padding: space.sm, paddingLeft: space.lg, backgroundColor: colors.scrim }}>
      <Stack grow gap="none" aria-live="polite">
        <Text variant="strong" color="white">{`${index + 1} of ${count}`}</Text>
        {caption ? <Text color="white">{caption}</Text> : null}
      </Stack>
      <IconButton icon="close" label="Close" color="white" onPress={onClose} />
    </Row>
  );
}

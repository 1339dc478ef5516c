import { IconButton } from '@/components/IconButton';
import { useCostsHidden } from '../hooks/useCostsHidden';

/** For a screen's header. It says nothing when pressed, because a client may be looking. */
export function CostsSwitch() {
  const [hidden, setHidden] = useCostsHidden();
  return (
    <IconButton
      role="switch"
      aria-checked={hidden}
      label="Hide costs"
      icon={hidden ? 'eye-off' : 'eye-outline'}
      color={hidden ? 'brandText' : 'muted'}
      onPress={() => setHidden(!hidden)}
    />
  );
}

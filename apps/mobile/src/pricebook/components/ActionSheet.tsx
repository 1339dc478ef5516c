import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { Tone } from '@/theme/tokens';

export interface Action {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: (Action | false)[];
  onClose: () => void;
  children?: ReactNode;
}

/** A menu that closes when one of its rows is chosen. */
export function ActionSheet({ title, actions, onClose, children }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.title}
                flush
                {...action}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
      {children}
    </Sheet>
  );
}

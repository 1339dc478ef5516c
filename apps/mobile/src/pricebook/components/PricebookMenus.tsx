import { router } from 'expo-router';
import { Divider } from '@/components/Divider';
import { SwitchRow } from '@/components/SwitchRow';
import { useCatalogue } from '../hooks/useCatalogue';
import { useCostsHidden } from '../hooks/useCostsHidden';
import { startEntry } from '../models/routes';
import { ActionSheet } from './ActionSheet';

export function AddMenu({ category, onClose }: { category?: string; onClose: () => void }) {
  return (
    <ActionSheet
      title="Add to the pricebook"
      onClose={onClose}
      actions={[
        {
          title: 'Item',
          subtitle: 'A service or material with its price',
          icon: 'tag-outline',
          onPress: () => startEntry({ category }),
        },
        {
          title: 'Level set',
          subtitle: 'The Good, Better and Best of one thing',
          icon: 'stairs-up',
          tone: 'info',
          onPress: () => startEntry({ kind: 'levels', category }),
        },
        {
          title: 'Kit',
          subtitle: 'Several items that go on an estimate together',
          icon: 'package-variant-closed',
          tone: 'purple',
          onPress: () => startEntry({ kind: 'kit', category }),
        },
      ]}
    />
  );
}

interface ToolsMenuProps {
  onSelect: () => void;
  onReprice: () => void;
  onClose: () => void;
}

export function ToolsMenu({ onSelect, onReprice, onClose }: ToolsMenuProps) {
  const { byId } = useCatalogue();
  const [costsHidden, setCostsHidden] = useCostsHidden();
  const isStocked = byId.size > 0;
  return (
    <ActionSheet
      title="Pricebook tools"
      onClose={onClose}
      actions={[
        isStocked && {
          title: 'Select items',
          subtitle: 'Move, group, star or archive several at once',
          icon: 'checkbox-multiple-marked-outline',
          onPress: onSelect,
        },
        isStocked && {
          title: 'Change prices',
          subtitle: 'By a percentage, or to a target margin',
          icon: 'percent-outline',
          tone: 'warning',
          onPress: onReprice,
        },
        isStocked && {
          title: 'Categories',
          subtitle: 'Rename and reorder them',
          icon: 'folder-outline',
          tone: 'purple',
          onPress: () => router.push('/pricebook/categories'),
        },
        {
          title: 'Import and export',
          subtitle: 'Spreadsheets, and many photos at once',
          icon: 'swap-vertical',
          tone: 'info',
          onPress: () => router.push('/pricebook/import'),
        },
      ]}
    >
      <Divider />
      <SwitchRow
        label="Hide costs from view"
        hint="For when a client is looking. Hides cost, margin and private notes everywhere on this device."
        value={costsHidden}
        onChange={setCostsHidden}
      />
    </ActionSheet>
  );
}

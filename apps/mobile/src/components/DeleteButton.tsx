import { attempt } from './attempt';
import { Button } from './Button';
import { confirm } from './dialog';

interface DeleteButtonProps {
  /** "photo" */
  noun: string;
  /** What is lost with it. */
  message: string;
  onDelete: () => Promise<unknown>;
}

/** Asks first, and reports how it went. */
export function DeleteButton({ noun, message, onDelete }: DeleteButtonProps) {
  async function ask() {
    const question = { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', destructive: true };
    if (await confirm(question)) await attempt(onDelete, `The ${noun} was deleted`);
  }
  return <Button label={`Delete ${noun}`} icon="trash-can-outline" variant="dangerGhost" onPress={ask} />;
}

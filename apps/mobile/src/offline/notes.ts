// What the app remembers for the signed-in member on this device. It is never sent, and signing out forgets it.
import { currentWorkspace, useWorkspace } from './workspace';

/** `undefined` removes the note. */
export const keepNote = (name: string, value: unknown): Promise<void> =>
  currentWorkspace().device.keepNote(name, value);

export function useNote<Value>(name: string): Value | undefined {
  return useWorkspace(({ snapshot }) => snapshot?.notes[name] as Value | undefined);
}

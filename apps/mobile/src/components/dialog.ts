import { create } from 'zustand';
import type { ButtonVariant } from './Button';

interface Question<Value extends string> {
  title: string;
  message?: string;
  options: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<string> {
  answer: (index: number | null) => void;
}

export const useQuestions = create<{ waiting: OpenQuestion[] }>(() => ({ waiting: [] }));

/** Asks a question with several answers. Resolves to null when it is dismissed. */
export function choose<const Value extends string>(question: Question<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer(index) {
        useQuestions.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== open) }));
        resolve(index === null ? null : (question.options[index]?.value ?? null));
      },
    };
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });
}

interface Confirmation extends Omit<Question<string>, 'options'> {
  /** Names the action, such as "Delete draft". */
  confirmLabel: string;
  destructive?: boolean;
}

export async function confirm({ confirmLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const yes = { value: 'yes', label: confirmLabel, variant: destructive ? 'danger' : 'primary' } as const;
  return (await choose({ ...question, options: [yes] })) !== null;
}

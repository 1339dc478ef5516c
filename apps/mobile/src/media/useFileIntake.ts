import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import type { Candidate } from './photo-source';

/** Takes chosen files in one by one. One that fails does not stop the rest, and `error` says why it failed. */
export function useFileIntake() {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function takeEach(choosing: Promise<Candidate[]>, take: (file: Candidate) => Promise<void>) {
    const problems = new Set<string>();
    const note = (problem: unknown) => void problems.add(errorMessage(problem));
    setError(null);
    const files = (await choosing.catch(note)) ?? [];
    setBusy(true);
    for (const file of files) await take(file).catch(note);
    setBusy(false);
    setError([...problems].join('\n') || null);
  }

  return { takeEach, busy, error };
}

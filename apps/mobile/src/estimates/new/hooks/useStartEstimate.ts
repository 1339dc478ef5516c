import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef } from 'react';
import { errorMessage } from '@/api/errors';
import { useCreateEstimate, type NewEstimate } from '../../editor/hooks/useCreateEstimate';

/** Makes one draft, however often it is pressed, and puts its editor in this screen's place. */
export function useStartEstimate() {
  const create = useCreateEstimate();
  const started = useRef(false);
  const { mutate, error } = useMutation({
    mutationFn: create,
    onSuccess: (id) => router.replace({ pathname: '/estimates/[id]', params: { id } }),
    onError: () => void (started.current = false),
  });

  function start(estimate: NewEstimate) {
    if (started.current) return;
    started.current = true;
    mutate(estimate);
  }

  return { start, problem: error && errorMessage(error) };
}

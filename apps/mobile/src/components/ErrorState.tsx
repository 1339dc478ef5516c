import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title = 'This didn’t load', message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

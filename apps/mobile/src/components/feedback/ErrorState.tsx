import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry: () => void;
  isOffline?: boolean;
}

export function ErrorState({
  message,
  title,
  onRetry,
  isOffline = false,
}: ErrorStateProps): ReactNode {
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'accent'}
      title={title ?? (isOffline ? 'No connection' : 'Something went wrong')}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

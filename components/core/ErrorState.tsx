import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title: string; message?: string; onRetry: () => void };

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState icon="error-outline" tone="danger" title={title} message={message}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

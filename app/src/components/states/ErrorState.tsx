import type {ReactNode} from 'react';

import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
}

export function ErrorState({message, onRetry}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      message={message}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}

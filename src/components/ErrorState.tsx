import type { ReactElement } from 'react';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/strings/common';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
}

export function ErrorState({
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const strings = useStrings(commonStrings);
  return (
    <EmptyState
      icon="alert-circle"
      tint="red"
      message={message}
      action={{ label: strings.tryAgain, onPress: onRetry }}
    />
  );
}

import type {ReactNode} from 'react';

import {ErrorState} from '../../../../components/states/ErrorState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import type {Loading} from '../../../../hooks/useLoaded';

interface OnceLoadedProps {
  loading: Loading<unknown>;
  onRetry(): void;
  children?: ReactNode;
}

export function OnceLoaded({loading, onRetry, children}: OnceLoadedProps): ReactNode {
  switch (loading.phase) {
    case 'loading':
      return <SkeletonList rows={4} />;
    case 'failed':
      return <ErrorState message={loading.message} onRetry={onRetry} />;
    case 'loaded':
      return children;
  }
}

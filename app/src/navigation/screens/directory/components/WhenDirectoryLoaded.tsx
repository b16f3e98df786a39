import type {ReactNode} from 'react';

import {ErrorState} from '../../../../components/states/ErrorState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import {selectDirectoryPhase} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';

interface WhenDirectoryLoadedProps {
  children: ReactNode;
}

export function WhenDirectoryLoaded({children}: WhenDirectoryLoadedProps): ReactNode {
  const {directory} = useSession();
  const attempt = useAttempt();
  switch (useAppSelector(selectDirectoryPhase)) {
    case 'loading':
      return <SkeletonList />;
    case 'failed':
      return (
        <ErrorState
          message="The directory could not be loaded."
          onRetry={() => attempt(directory.refresh())}
        />
      );
    case 'ready':
      return children;
  }
}

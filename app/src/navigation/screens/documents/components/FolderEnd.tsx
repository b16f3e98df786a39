import type {ReactNode} from 'react';

import {EmptyState} from '../../../../components/states/EmptyState';
import {ErrorState} from '../../../../components/states/ErrorState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import {useSession} from '../../../../contexts/SessionContext';
import {useAction} from '../../../../hooks/useAction';
import {signInToSource} from '../signInToSource';
import type {NextPage} from '../useFolder';

interface FolderEndProps {
  sourceId: string;
  isEmpty: boolean;
  next: NextPage;
  onRetry(): void;
}

/** What stands below a folder's entries, or in their place. */
export function FolderEnd({sourceId, isEmpty, next, onRetry}: FolderEndProps): ReactNode {
  const session = useSession();
  const signIn = useAction(async () => {
    if (await signInToSource(session, sourceId)) {
      onRetry();
    }
  });

  if (next.phase === 'none') {
    return (
      isEmpty && (
        <EmptyState
          icon="folder-open"
          tone="waiting"
          message="This folder is empty. Go back to look in another."
        />
      )
    );
  }
  if (next.phase !== 'failed' || signIn.isBusy) {
    return <SkeletonList rows={isEmpty ? 6 : 1} />;
  }
  if (next.failure.code === 'source_sign_in') {
    return (
      <EmptyState
        icon="key"
        message={signIn.error ?? next.failure.message}
        action={{label: 'Sign in', onPress: () => signIn.run()}}
      />
    );
  }
  return <ErrorState message={next.failure.message} onRetry={onRetry} />;
}

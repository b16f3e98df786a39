import {type ReactNode, useCallback} from 'react';

import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {useRuntime} from '../../../../contexts/RuntimeContext';
import {useSession} from '../../../../contexts/SessionContext';
import {useLoaded} from '../../../../hooks/useLoaded';

interface SignOutSheetProps {
  onClose(): void;
}

function consequence(unsentCount: number): string {
  if (unsentCount === 0) {
    return 'Your chats and files will be removed from this phone. They come back when you sign in again.';
  }
  const subject = unsentCount === 1 ? '1 message has' : `${unsentCount} messages have`;
  return `${subject} not been sent yet, and will be lost if you sign out now.`;
}

export function SignOutSheet({onClose}: SignOutSheetProps): ReactNode {
  const {account} = useRuntime();
  const {messenger} = useSession();
  const [unsent] = useLoaded(useCallback(() => messenger.countUnsent(), [messenger]));
  if (unsent.phase === 'loading') {
    return null;
  }
  const unsentCount = unsent.phase === 'loaded' ? unsent.value : 0;
  return (
    <ConfirmSheet
      title="Sign out?"
      message={consequence(unsentCount)}
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out of this phone'}
      onConfirm={() => account.signOut()}
      onClose={onClose}
    />
  );
}

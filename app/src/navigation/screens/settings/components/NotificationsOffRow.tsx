import {type ReactNode, useEffect, useState} from 'react';

import {useRuntime} from '../../../../contexts/RuntimeContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import {ensurePermission} from '../../../../permissions/ensurePermission';
import {selectIsInFront} from '../../../../redux/connectionSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {SettingsRow} from './SettingsRow';

/** The way back for someone who skipped notifications on the first run. */
export function NotificationsOffRow(): ReactNode {
  const runtime = useRuntime();
  const attempt = useAttempt();
  const isInFront = useAppSelector(selectIsInFront);
  const [areAllowed, setAreAllowed] = useState(true);

  useEffect(() => {
    if (isInFront) {
      void runtime.services.permissions.has('notifications').then(setAreAllowed);
    }
  }, [runtime, isInFront]);

  if (areAllowed) {
    return null;
  }
  return (
    <SettingsRow
      icon="notifications-off"
      tone="waiting"
      title="Turn on notifications"
      subtitle="You may be missing calls"
      onPress={() => attempt(ensurePermission(runtime, 'notifications').then(setAreAllowed))}
    />
  );
}

import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';

import {ConfirmSheet} from './ConfirmSheet';

interface LeaveGuardProps {
  /** What would be lost, such as "voice note". */
  subject: string;
}

/** While it is mounted, leaving its screen asks first. */
export function LeaveGuard({subject}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({data}) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        title={`Discard this ${subject}?`}
        message="It has not been sent yet."
        confirmLabel="Discard"
        onConfirm={async () => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}

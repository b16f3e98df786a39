import {type ReactNode, useState} from 'react';

import type {Instant} from '@earshot/protocol';

import {requestDeletion} from '../../../../apis/account';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {useRuntime} from '../../../../contexts/RuntimeContext';
import {useSession} from '../../../../contexts/SessionContext';
import {shortDate} from '../../../../format/time';
import {SettingsRow} from './SettingsRow';

interface DeletionRowProps {
  requestedAt: Instant | null;
}

export function DeletionRow({requestedAt}: DeletionRowProps): ReactNode {
  const {account, services} = useRuntime();
  const {http} = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function send(): Promise<void> {
    await requestDeletion(http);
    await account.refreshMe();
  }

  if (requestedAt) {
    const date = shortDate(requestedAt, services.clock.now());
    return (
      <SettingsRow
        icon="time"
        tone="waiting"
        title="Data deletion requested"
        subtitle={`Sent to your administrator on ${date}`}
      />
    );
  }
  return (
    <>
      <SettingsRow
        icon="trash"
        tone="danger"
        title="Request data deletion"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Request data deletion?"
          message="Your administrator will be asked to erase your profile, messages and files. Once they do, your account is closed for good."
          confirmLabel="Send request"
          onConfirm={send}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

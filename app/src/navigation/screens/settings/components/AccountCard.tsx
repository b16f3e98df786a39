import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';

import {type MyAccount, formatPhoneNumber} from '@earshot/protocol';

import {Card} from '../../../../components/layout/Card';
import {DeletionRow} from './DeletionRow';
import {NewNumberSheet} from './NewNumberSheet';
import {SettingsRow} from './SettingsRow';
import {SignOutSheet} from './SignOutSheet';

interface AccountCardProps {
  me: MyAccount;
}

export function AccountCard({me}: AccountCardProps): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'newNumber' | 'signOut' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Card>
      {me.pendingPhoneE164 && (
        <SettingsRow
          icon="call"
          tone="waiting"
          title="Confirm your new number"
          subtitle={formatPhoneNumber(me.pendingPhoneE164)}
          onPress={() => setSheet('newNumber')}
        />
      )}
      <SettingsRow
        icon="phone-portrait"
        tone="indigo"
        title="Signed-in devices"
        onPress={() => navigation.navigate('Devices')}
      />
      <SettingsRow
        icon="log-out"
        tone="slate"
        title="Sign out"
        onPress={() => setSheet('signOut')}
      />
      <DeletionRow requestedAt={me.deletionRequestedAt} />
      {sheet === 'newNumber' && me.pendingPhoneE164 && (
        <NewNumberSheet phoneE164={me.pendingPhoneE164} onClose={close} />
      )}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
    </Card>
  );
}

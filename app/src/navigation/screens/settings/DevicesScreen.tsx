import {type ReactNode, useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';

import type {Device} from '@earshot/protocol';

import {fetchDevices, signOutDevice} from '../../../apis/account';
import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {PageScroll} from '../../../components/layout/PageScroll';
import {StackPage} from '../../../components/layout/StackPage';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {ErrorState} from '../../../components/states/ErrorState';
import {SkeletonList} from '../../../components/states/SkeletonList';
import {Text} from '../../../components/text/Text';
import {useSession} from '../../../contexts/SessionContext';
import {timeAgo} from '../../../format/time';
import {useLoaded} from '../../../hooks/useLoaded';
import {SettingsRow} from './components/SettingsRow';

function nameOf(device: Device): string {
  return device.name ?? 'Unnamed device';
}

function thisPhoneFirst(devices: Device[]): Device[] {
  return [...devices].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));
}

export function DevicesScreen(): ReactNode {
  const {http, socket} = useSession();
  const [devices, reload] = useLoaded(useCallback(() => fetchDevices(http), [http]));
  const [leaving, setLeaving] = useState<Device | null>(null);

  function renderDevice(device: Device): ReactNode {
    const {id, isCurrent, lastUsedAt} = device;
    return (
      <SettingsRow
        key={id}
        icon="phone-portrait"
        tone={isCurrent ? 'live' : 'slate'}
        title={nameOf(device)}
        subtitle={isCurrent ? 'This phone' : `Last used ${timeAgo(lastUsedAt, socket.serverNow())}`}
        control={
          !isCurrent && (
            <IconButton
              icon="log-out-outline"
              color="danger"
              label={`Sign out ${nameOf(device)}`}
              onPress={() => setLeaving(device)}
            />
          )
        }
      />
    );
  }

  return (
    <StackPage title="Signed-in devices" ground="backdrop">
      {devices.phase === 'loading' && <SkeletonList rows={2} />}
      {devices.phase === 'failed' && <ErrorState message={devices.message} onRetry={reload} />}
      {devices.phase === 'loaded' && (
        <PageScroll>
          <Card>{thisPhoneFirst(devices.value).map(renderDevice)}</Card>
          <Text variant="secondary" color="slate" style={styles.advice}>
            Sign out any device that you have lost or do not recognise.
          </Text>
        </PageScroll>
      )}
      {leaving && (
        <ConfirmSheet
          title={`Sign out ${nameOf(leaving)}?`}
          message="Its chats and files will be removed as soon as it is online."
          confirmLabel="Sign it out"
          onConfirm={() => signOutDevice(http, leaving.id).then(reload)}
          onClose={() => setLeaving(null)}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  advice: {marginHorizontal: 8, marginTop: 12},
});

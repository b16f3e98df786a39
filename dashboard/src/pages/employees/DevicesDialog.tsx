import {Button, Group, Stack, Text} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {IoPhonePortraitOutline} from 'react-icons/io5';

import type {Employee} from '@earshot/protocol';

import {fetchDevices, signOutDevice} from '../../apis/employees';
import {Dialog} from '../../components/Dialog';
import {Failure} from '../../components/Failure';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {useChange} from '../../hooks/useChange';
import {dateAndTime, timeAgo} from '../../text/times';

interface Props {
  employee: Employee;
  onClose: () => void;
}

export function DevicesDialog({employee, onClose}: Props): ReactElement {
  const query = useQuery({
    queryKey: ['devices', employee.id],
    queryFn: () => fetchDevices(employee.id),
  });
  const signOut = useChange({
    send: (deviceId: string) => signOutDevice(employee.id, deviceId),
    done: () => 'The device is signed out',
  });
  return (
    <Dialog title={`Devices of ${employee.fullName}`} onClose={onClose}>
      <Stack>
        <Text size="sm" c="dimmed">
          Signing a phone out wipes what Earshot keeps on it.
        </Text>
        <Loaded query={query}>
          {devices =>
            devices.map(device => (
              <Group key={device.id} justify="space-between" wrap="nowrap">
                <div>
                  <Text fw={600}>
                    <bdi>{device.name ?? 'Phone'}</bdi>
                    {device.isCurrent && ' (this browser)'}
                  </Text>
                  <Text size="xs" c="dimmed">
                    Signed in {dateAndTime(device.signedInAt)}
                    <br />
                    Last used {timeAgo(device.lastUsedAt)}
                  </Text>
                </div>
                <Button
                  variant="default"
                  flex="none"
                  loading={signOut.isPending && signOut.variables === device.id}
                  onClick={() => signOut.mutate(device.id)}>
                  Sign out
                </Button>
              </Group>
            ))
          }
        </Loaded>
        {query.data?.length === 0 && (
          <Notice icon={IoPhonePortraitOutline} title="Not signed in anywhere" />
        )}
        <Failure error={signOut.error} />
      </Stack>
    </Dialog>
  );
}

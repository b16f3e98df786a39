import type {ReactNode} from 'react';
import {useDispatch} from 'react-redux';

import {useServices} from '../../contexts/RuntimeContext';
import type {PermissionKind} from '../../device/types';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppSelector} from '../../redux/hooks';
import {refusalDismissed, selectRefusedPermission} from '../../redux/permissionSlice';
import {Button} from '../buttons/Button';
import {Text} from '../text/Text';
import {Sheet} from './Sheet';

const EXPLANATIONS: Record<PermissionKind, {title: string; purpose: string}> = {
  notifications: {
    title: 'Notifications are off',
    purpose: 'to hear of messages and calls while Earshot is closed',
  },
  microphone: {
    title: 'Earshot needs the microphone',
    purpose: 'to call, talk on a channel or record a voice note',
  },
  camera: {
    title: 'Earshot needs the camera',
    purpose: 'to take photos and video or scan a QR code',
  },
  location: {title: 'Earshot needs your location', purpose: 'to show colleagues where you are'},
  backgroundLocation: {
    title: 'Earshot needs your location at all times',
    purpose: 'to keep sharing while your phone is in your pocket',
  },
  calendar: {title: 'Earshot needs your calendar', purpose: 'to add meetings to it'},
  contacts: {title: 'Earshot needs your contacts', purpose: 'to share a contact or save one'},
};

/** Opened by `ensurePermission`. */
export function PermissionSheet(): ReactNode {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  const attempt = useAttempt();
  const kind = useAppSelector(selectRefusedPermission);
  if (!kind) {
    return null;
  }
  const {title, purpose} = EXPLANATIONS[kind];

  function close(): void {
    dispatch(refusalDismissed());
  }

  function openSettings(): void {
    close();
    attempt(permissions.openSettings());
  }

  return (
    <Sheet title={title} onClose={close}>
      <Text color="slate">Allow it in Settings {purpose}.</Text>
      <Button label="Open Settings" onPress={openSettings} />
      <Button label="Not now" look="plain" onPress={close} />
    </Sheet>
  );
}
